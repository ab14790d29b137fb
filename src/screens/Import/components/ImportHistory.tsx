import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import type { ImportSummary } from '../../../domain/csv/importDrafts';
import { useImports } from '../../../hooks/import';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useCountOptions } from '../../shared/useCountOptions';

export function ImportHistory({ onUndo }: { onUndo(importId: string): void }) {
  const { t, formatter } = useTranslator();
  const getCountOptions = useCountOptions();
  const query = useImports();

  function renderImport({ id, fileName, startedAt, isComplete, transactionCount }: ImportSummary) {
    const countLabel = t('dataTransfer.import.transactionCount', getCountOptions(transactionCount));
    return (
      <ListRow
        key={id}
        title={fileName}
        subtitle={`${countLabel} · ${formatter.formatInstant(startedAt, 'dayMonth')}`}
        appearance={
          isComplete
            ? { icon: 'file-check-outline', accent: 'teal' }
            : { icon: 'file-alert-outline', accent: 'amber' }
        }
        trailing={
          <Button
            variant="secondary"
            isCompact
            label={t('common.undo')}
            accessibilityLabel={t('dataTransfer.import.undoFile', { fileName })}
            onPress={() => onUndo(id)}
          />
        }
      />
    );
  }

  function renderInterruption({ id, fileName }: ImportSummary) {
    return (
      <Notice
        key={id}
        icon="alert-outline"
        tone="warning"
        title={fileName}
        message={t('dataTransfer.import.interrupted')}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
      {imports =>
        imports.length > 0 && (
          <>
            {imports.filter(({ isComplete }) => !isComplete).map(renderInterruption)}
            <Section title={t('dataTransfer.import.history')}>
              <Card>{imports.map(renderImport)}</Card>
            </Section>
          </>
        )
      }
    </QueryView>
  );
}
