import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { Appearance } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/routes';

const DESTINATIONS = {
  budgets: { route: 'Budgets', icon: 'chart-donut', accent: 'indigo' },
  bills: { route: 'Bills', icon: 'calendar-clock-outline', accent: 'violet' },
  reports: { route: 'Reports', icon: 'chart-bar', accent: 'blue' },
  ledgers: { route: 'Ledgers', icon: 'account-multiple-outline', accent: 'emerald' },
  advisor: { route: 'Advisor', icon: 'creation-outline', accent: 'amber' },
  categories: { route: 'Categories', icon: 'tag-multiple-outline', accent: 'pink' },
  import: { route: 'Import', icon: 'tray-arrow-down', accent: 'teal' },
  export: { route: 'Export', icon: 'tray-arrow-up', accent: 'cyan' },
  syncHistory: { route: 'SyncHistory', icon: 'cloud-sync-outline', accent: 'blue' },
  settings: { route: 'Settings', icon: 'cog-outline', accent: 'slate' },
} as const satisfies Record<string, Appearance & { route: string }>;

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation();

  function renderCard(keys: (keyof typeof DESTINATIONS)[]) {
    return (
      <Card>
        {keys.map(key => {
          const { route, ...appearance } = DESTINATIONS[key];
          return (
            <ListRow
              key={key}
              title={t(`more.${key}`)}
              appearance={appearance}
              hasChevron
              onPress={() => navigation.navigate(route)}
            />
          );
        })}
      </Card>
    );
  }

  return (
    <Screen kind="tab" title={t('common.tabs.more')}>
      <Section title={t('more.planning')}>
        {renderCard(['budgets', 'bills', 'reports', 'ledgers', 'advisor'])}
      </Section>
      <Section title={t('more.data')}>
        {renderCard(['categories', 'import', 'export', 'syncHistory'])}
      </Section>
      {renderCard(['settings'])}
    </Screen>
  );
}
