import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import type { HoldingFigures } from '../../domain/trades';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { formatPriceWithCurrency, formatQuantity } from './viewmodel/holdingLabels';
import { useTradeViewModel } from './viewmodel/useTradeViewModel';

function TradeResult({ before, after }: { before: HoldingFigures; after: HoldingFigures }) {
  const { t, formatter } = useTranslator();

  function renderRow(title: string, formatFigure: (figures: HoldingFigures) => string) {
    const value = formatFigure(after);
    const previousValue = formatFigure(before);
    return (
      <ListRow
        title={title}
        value={value}
        valueDetail={
          value === previousValue
            ? undefined
            : t('invest.trade.previously', { value: previousValue })
        }
      />
    );
  }

  return (
    <Section title={t('invest.trade.result')}>
      <Card>
        {renderRow(t('invest.editor.quantity'), ({ quantity }) =>
          formatQuantity(formatter, quantity),
        )}
        {renderRow(t('invest.editor.avgCost'), ({ avgCost, currency }) =>
          formatPriceWithCurrency(formatter, avgCost, currency),
        )}
      </Card>
    </Section>
  );
}

export function HoldingTradeScreen({ route }: ScreenProps<'HoldingTrade'>) {
  const { t } = useTranslator();
  const { kind, holding } = route.params;
  const viewModel = useTradeViewModel(route.params);
  const { tradedHolding = holding } = viewModel;
  const numberField = { control: viewModel.control, inputMode: 'decimal' } as const;
  return (
    <FormScreen
      title={t(`invest.trade.titles.${kind}`, { symbol: holding.symbol })}
      error={viewModel.error}
      saveLabel={t(`invest.trade.submit.${kind}`)}
      isSaving={viewModel.isSaving}
      onSave={viewModel.submitForm}
    >
      {kind === 'buy' && (
        <Columns>
          <FormTextField
            {...numberField}
            autoFocus
            name="quantity"
            label={t('invest.editor.quantity')}
          />
          <FormTextField
            {...numberField}
            name="price"
            label={t('invest.trade.price')}
            prefix={holding.currency}
          />
        </Columns>
      )}
      {kind === 'sell' && (
        <FormTextField
          {...numberField}
          autoFocus
          name="quantity"
          label={t('invest.editor.quantity')}
          hint={tradedHolding.quantity === '0' ? t('invest.trade.sellsAll') : undefined}
          trailing={
            <Button
              variant="text"
              isCompact
              label={t('invest.trade.sellAll')}
              onPress={viewModel.fillWholeQuantity}
            />
          }
        />
      )}
      {kind === 'split' && (
        <Columns>
          <FormTextField
            {...numberField}
            autoFocus
            name="newShareCount"
            label={t('invest.trade.newShareCount')}
          />
          <FormTextField
            {...numberField}
            name="oldShareCount"
            label={t('invest.trade.oldShareCount')}
          />
        </Columns>
      )}
      <Text variant="caption" color="muted">
        {kind === 'split' ? t('invest.trade.splitHint') : t('invest.trade.cashHint')}
      </Text>
      <TradeResult before={holding} after={tradedHolding} />
    </FormScreen>
  );
}
