import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { SwitchRow } from '../../../components/SwitchRow';
import { findExportKind } from '../../../domain/csv/exportFormat';
import { getProblemMessage } from '../../../i18n/importMessages';
import type { ImportRequest } from '../../../services/import';
import type { ImportFile, ImportPreview } from '../../../services/importPreview';
import { AccountField } from '../../shared/AccountPicker';
import { useCountOptions } from '../../shared/useCountOptions';
import { usePreviewViewModel } from '../viewmodel/usePreviewViewModel';
import { AnswerList } from './AnswerList';
import { ColumnList } from './ColumnList';
import { EncodingField, FormatFields } from './FormatFields';
import { ImportProgress } from './ImportProgress';
import { LatestRows } from './LatestRows';
import { MatchedRows } from './MatchedRows';
import { PlanSummary } from './PlanSummary';
import { SkippedRows } from './SkippedRows';

interface ImportPreviewStepProps {
  file: ImportFile;
  error: unknown;
  /** Null unless the import is running. The step stays mounted, so a failure keeps the choices. */
  importProgress: number | null;
  onChooseFile(): void;
  onImport(request: ImportRequest): void;
}

export function ImportPreviewStep(props: ImportPreviewStepProps) {
  const { file, importProgress, onImport } = props;
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const { query, layout, updateChoices, ...viewModel } = usePreviewViewModel(file);
  const frame = { kind: 'modal', title: t('dataTransfer.import.title') } as const;

  if (importProgress !== null) {
    return (
      <Screen {...frame}>
        <ImportProgress task="importing" fraction={importProgress} />
      </Screen>
    );
  }

  function renderPreview({ plan, problem }: ImportPreview) {
    // Crossrate's own export names its accounts and needs no mapping.
    const statementLayout = layout && !findExportKind(layout.table.header) ? layout : null;
    const hasEncodingProblem = problem?.code === 'wrongEncoding';
    const encodingField = (
      <EncodingField encoding={viewModel.encoding} onSelect={viewModel.selectEncoding} />
    );
    return (
      <>
        {problem && (
          <Notice icon="alert-outline" tone="warning" message={getProblemMessage(t, problem)} />
        )}
        {problem && <AnswerList problem={problem} onChange={updateChoices} />}
        {hasEncodingProblem && encodingField}
        {plan && <PlanSummary plan={plan} canSwapSigns={statementLayout !== null} />}
        {statementLayout && (
          <AccountField
            label={t('dataTransfer.import.account')}
            hint={
              statementLayout.settings.mapping.account === undefined
                ? undefined
                : t('dataTransfer.import.accountHint')
            }
            accountId={statementLayout.settings.accountId}
            onSelect={({ id }) => updateChoices({ accountId: id })}
          />
        )}
        {plan && plan.deletedCount > 0 && (
          <Card>
            <SwitchRow
              title={t('dataTransfer.import.includeDeleted')}
              subtitle={t('dataTransfer.import.deleted', getCountOptions(plan.deletedCount))}
              isOn={viewModel.includesDeletedRows}
              onChange={includesDeletedRows => updateChoices({ includesDeletedRows })}
            />
          </Card>
        )}
        {plan && (
          <MatchedRows
            plan={plan}
            unmatchedRowIds={viewModel.unmatchedRowIds}
            onChange={viewModel.setRowMatched}
          />
        )}
        {plan && <LatestRows plan={plan} />}
        {plan && <SkippedRows rows={plan.skippedRows} />}
        {statementLayout && <ColumnList layout={statementLayout} onAssign={viewModel.assignRole} />}
        {plan && layout && <FormatFields layout={layout} plan={plan} onChange={updateChoices} />}
        {statementLayout && encodingField}
      </>
    );
  }

  const preview = query.data;
  const footer = (
    <>
      <ErrorNotice error={props.error} />
      {query.isFetching && (
        <ProgressBar label={t('dataTransfer.import.reading')} fraction={viewModel.progress} />
      )}
      {preview?.plan?.transactions.length ? (
        <Button
          label={t('dataTransfer.import.action', getCountOptions(preview.plan.transactions.length))}
          isDisabled={query.isFetching}
          onPress={() => onImport({ ...preview, fileName: file.name })}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('dataTransfer.import.chooseAnotherFile')}
          onPress={props.onChooseFile}
        />
      )}
    </>
  );

  return (
    <Screen {...frame} hasFooterPanel footer={footer}>
      <Card>
        <ListRow
          title={file.name}
          subtitle={
            layout ? t('dataTransfer.rowCount', getCountOptions(layout.table.rows.length)) : ''
          }
          appearance={{ icon: 'file-delimited-outline', accent: 'teal' }}
          trailing={
            <Button
              variant="text"
              isCompact
              label={t('dataTransfer.import.change')}
              onPress={props.onChooseFile}
            />
          }
        />
      </Card>
      <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
        {renderPreview}
      </QueryView>
    </Screen>
  );
}
