import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { FormTextField } from '../../../components/TextField';
import type { HoldingFormOutput, HoldingFormValues } from '../../../domain/holdingForm';
import { getListingKey, MAX_SYMBOL_QUERY_LENGTH, type SymbolMatch } from '../../../domain/quotes';
import { useIsOnline } from '../../../hooks/appContext';
import { useSymbolSearch } from '../../../hooks/portfolio';
import { getExchangeLabel } from '../viewmodel/holdingLabels';

interface SymbolFieldProps {
  control: Control<HoldingFormValues, unknown, HoldingFormOutput>;
  /** Empty shows no matches. */
  searchText: string;
  onSelect(match: SymbolMatch): void;
}

const MAX_MATCH_COUNT = 6;

/** A text field with search matches below it. The typed text is valid without a match. */
export function SymbolField({ control, searchText, onSelect }: SymbolFieldProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = searchText.trim();
  const { data: matches, error } = useSymbolSearch(query);

  function getHint(): string | undefined {
    if (!isOnline) {
      return t('invest.editor.offlineHint');
    }
    if (query === '' || matches?.length) {
      return undefined;
    }
    if (error) {
      return t('invest.editor.searchFailedHint');
    }
    return matches ? t('invest.editor.noMatchesHint') : t('invest.editor.searching');
  }

  function selectMatch(match: SymbolMatch): void {
    Keyboard.dismiss();
    onSelect(match);
  }

  return (
    <Stack gap="sm">
      <FormTextField
        control={control}
        name="symbol"
        label={t('invest.editor.symbol')}
        placeholder={t('invest.editor.symbolPlaceholder')}
        hint={getHint()}
        maxLength={MAX_SYMBOL_QUERY_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {matches !== undefined && matches.length > 0 && (
        <Card>
          {matches.slice(0, MAX_MATCH_COUNT).map(match => (
            <ListRow
              key={getListingKey(match)}
              title={match.symbol}
              subtitle={match.name}
              value={getExchangeLabel(t, match.exchange)}
              valueDetail={match.currency}
              onPress={() => selectMatch(match)}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}
