import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { Appearance } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';

const TOPICS = [
  { key: 'records', icon: 'cloud-lock-outline', accent: 'indigo' },
  { key: 'marketData', icon: 'swap-horizontal', accent: 'cyan' },
  { key: 'ai', icon: 'creation-outline', accent: 'amber' },
  { key: 'statistics', icon: 'chart-bar', accent: 'emerald' },
] as const satisfies readonly (Appearance & { key: string })[];

export function PrivacyNotice() {
  const { t } = useTranslation();
  return (
    <Card>
      {TOPICS.map(({ key, ...appearance }) => (
        <ListRow
          key={key}
          isMultiline
          appearance={appearance}
          title={t(`privacy.notice.${key}.title`)}
          subtitle={t(`privacy.notice.${key}.body`)}
        />
      ))}
    </Card>
  );
}
