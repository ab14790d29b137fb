import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { UnconvertedNotice } from '../../shared/UnconvertedNotice';

interface OmissionNoticeProps {
  unconvertedCount: number;
  omittedCurrencies: readonly string[];
}

/** States what a figure leaves out because of missing rates; renders nothing if it is complete. */
export function OmissionNotice({ unconvertedCount, omittedCurrencies }: OmissionNoticeProps) {
  const { t } = useTranslation();
  return (
    <>
      <UnconvertedNotice count={unconvertedCount} />
      {omittedCurrencies.length > 0 && (
        <Notice
          message={t('accounts.missingRates', { currencies: omittedCurrencies.join(', ') })}
        />
      )}
    </>
  );
}
