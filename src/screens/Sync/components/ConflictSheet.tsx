import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { ConflictDetail } from '../../../services/conflicts';
import type { FieldComparison } from '../viewmodel/compareVersions';
import { useConflictViewModel } from '../viewmodel/useConflictViewModel';
import { useStyles } from './ConflictSheet.styles';

const SIDES = ['losing', 'winning'] as const;

function FieldRow({ field }: { field: FieldComparison }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.field, field.isDifferent && styles.differentField]}>
      <Text variant="caption" color="muted">
        {field.label}
      </Text>
      <View style={[styles.columns, styles.values]}>
        {SIDES.map(side => (
          <Text
            key={side}
            variant={field.isDifferent ? 'bodyStrong' : 'body'}
            style={styles.column}
          >
            {field[`${side}Text`]}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ConflictSheet({
  conflictId,
  onDismiss,
}: {
  conflictId: string;
  onDismiss(): void;
}) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const { query, fields, error, isRestoring, restoreVersion } = useConflictViewModel(
    conflictId,
    onDismiss,
  );

  function renderConflict(conflict: ConflictDetail) {
    const isEditedSince = !conflict.losing.isCurrent && !conflict.winning.isCurrent;
    return (
      <>
        <Text color="muted">
          {isEditedSince ? t('sync.conflict.editedSince') : t('sync.conflict.intro')}
        </Text>
        <View style={[styles.columns, styles.values, styles.inset]}>
          {SIDES.map(side => (
            <View key={side} accessible style={styles.column}>
              <Text variant="bodyStrong">{t(`sync.conflict.${side}`)}</Text>
              <Text variant="caption" color="muted">
                {conflict[side].deviceName}
              </Text>
              <Text variant="caption" color="muted">
                {formatter.formatInstant(conflict[side].updatedAt, 'dayMonthTime')}
              </Text>
            </View>
          ))}
        </View>
        <Stack gap="xs">
          {fields.map(field => (
            <FieldRow key={field.name} field={field} />
          ))}
        </Stack>
        <ErrorNotice error={error} />
        <View style={styles.columns}>
          {SIDES.map(side => (
            <View key={side} style={styles.column}>
              {conflict[side].isCurrent ? (
                <Text variant="label" color="positive" align="center">
                  {t('sync.conflict.current')}
                </Text>
              ) : (
                <Button
                  label={t('sync.conflict.restore')}
                  accessibilityLabel={t(`sync.conflict.restoreLabels.${side}`)}
                  isDisabled={isRestoring}
                  onPress={() => restoreVersion(conflict, conflict[side])}
                />
              )}
            </View>
          ))}
        </View>
      </>
    );
  }

  return (
    <BottomSheet title={t('sync.conflict.title')} onDismiss={onDismiss}>
      <QueryView query={query}>{renderConflict}</QueryView>
    </BottomSheet>
  );
}
