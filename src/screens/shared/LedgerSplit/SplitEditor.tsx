import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { Touchable } from '../../../components/Touchable';
import type { LedgerWithMembers } from '../../../domain/ledgers/ledger';
import { SPLIT_MODES, type SplitMode } from '../../../domain/ledgers/splitForm';
import type { Money } from '../../../domain/money';
import type { SplitWeights } from '../../../domain/records/transaction';
import { getFieldErrorMessage } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { MemberAvatar } from '../MemberAvatar';
import { useMemberLabels } from '../useMemberLabels';
import { useStyles } from './SplitEditor.styles';
import { useSplitForm } from './useSplitForm';

interface WeightControlProps {
  mode: SplitMode;
  name: string;
  weight: string;
  onChange(weight: string): void;
}

function WeightControl({ mode, name, weight, onChange }: WeightControlProps) {
  const styles = useStyles();
  const { t } = useTranslator();
  const isIncluded = weight !== '';
  return mode === 'equal' ? (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isIncluded}
      style={styles.checkbox}
      onPress={() => onChange(isIncluded ? '' : '1')}
    >
      <Icon
        name={isIncluded ? 'check-circle' : 'circle-outline'}
        size="lg"
        color={isIncluded ? 'primary' : 'muted'}
      />
    </Touchable>
  ) : (
    <View style={styles.weightBox}>
      <TextInput
        label={t('ledgers.split.weightOf', { name })}
        value={weight}
        placeholder="0"
        inputMode="decimal"
        selectTextOnFocus
        style={styles.weightInput}
        onChangeText={onChange}
      />
    </View>
  );
}

interface SplitEditorProps {
  ledger: LedgerWithMembers;
  initialWeights: SplitWeights;
  money: Money | null;
  onSubmit(splitWeights: SplitWeights): void;
}

export function SplitEditor({ ledger, initialWeights, money, onSubmit }: SplitEditorProps) {
  const { t, formatter } = useTranslator();
  const getLabel = useMemberLabels(ledger);
  const split = useSplitForm(ledger, initialWeights, money);
  const { mode, participants } = split.values;
  const { errors } = split.form.formState;
  const modes = SPLIT_MODES.filter(option => option !== 'amounts' || money !== null);

  function describeShare(userId: string): string | undefined {
    if (split.splitWeights[userId] === undefined) {
      return t('ledgers.split.excluded');
    }
    const share = mode === 'amounts' ? undefined : split.shareByUserId?.get(userId);
    return money && share ? formatter.formatMoney(share, money.currency) : undefined;
  }

  return (
    <>
      <SegmentedControl
        label={t('ledgers.split.method')}
        options={modes.map(value => ({ value, label: t(`ledgers.split.modes.${value}`) }))}
        value={mode}
        onChange={split.selectMode}
      />
      <Card>
        {participants.map(({ userId, weight }, index) => {
          const { name, ...avatar } = getLabel(userId);
          const error = getFieldErrorMessage(t, errors.participants?.[index]?.weight?.message);
          return (
            <ListRow
              key={userId}
              leading={<MemberAvatar {...avatar} />}
              title={name}
              subtitle={error ?? describeShare(userId)}
              subtitleColor={error ? 'negative' : 'muted'}
              isMultiline={error !== undefined}
              trailing={
                <WeightControl
                  mode={mode}
                  name={name}
                  weight={weight}
                  onChange={text => split.setWeight(index, text)}
                />
              }
            />
          );
        })}
      </Card>
      {mode === 'amounts' && money && split.assignedAmount && (
        <Text variant="caption" color="muted" align="center">
          {t('ledgers.split.assigned', {
            assigned: formatter.formatAmount(split.assignedAmount),
            total: formatter.formatMoney(money.amount, money.currency),
          })}
        </Text>
      )}
      <FieldError align="center" message={getFieldErrorMessage(t, errors.mode?.message)} />
      <Button label={t('common.done')} onPress={split.form.handleSubmit(onSubmit)} />
    </>
  );
}
