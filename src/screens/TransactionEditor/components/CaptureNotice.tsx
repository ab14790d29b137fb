import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import type { DraftCapture } from '../../../domain/ai/pendingJob';

/** Shows what was heard, and says so when the recording or receipt had no amount. */
export function CaptureNotice({ capture }: { capture: DraftCapture }) {
  const { t } = useTranslation();
  const { transcript, isAmountMissing } = capture;
  const quotation = transcript === null ? undefined : t('capture.draft.transcript', { transcript });
  if (isAmountMissing) {
    return <Notice tone="warning" title={quotation} message={t('capture.draft.noAmount')} />;
  }
  return quotation === undefined ? null : <Notice icon="microphone-outline" message={quotation} />;
}
