import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** States how many entries without a rate a total leaves out. Renders nothing when `count` is 0. */
export function UnconvertedNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  return count === 0 ? null : (
    <Notice
      icon="swap-horizontal"
      tone="warning"
      message={t('common.unconvertedCount', { count })}
    />
  );
}
