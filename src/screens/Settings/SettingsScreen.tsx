import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { THEME_PREFERENCES } from '../../domain/records/profile';
import { useProfile } from '../../hooks/appContext';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { MonthStartRow } from '../Budgets/components/MonthStartRow';
import { SubscriptionRow } from '../Plus/components/SubscriptionRow';
import { UserAccountActions } from '../Sync/components/UserAccountActions';
import { ChoiceRow } from './components/ChoiceRow';
import { useSettingsViewModel } from './viewmodel/useSettingsViewModel';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const profile = useProfile();
  const viewModel = useSettingsViewModel();
  return (
    <Screen title={t('more.settings')}>
      <Section title={t('settings.general')}>
        <Card>
          <ListRow
            appearance={{ icon: 'swap-horizontal', accent: 'indigo' }}
            title={t('settings.baseCurrency')}
            value={profile.baseCurrency}
            valueColor="muted"
            hasChevron
            onPress={() => navigation.navigate('BaseCurrency')}
          />
          <MonthStartRow />
          <ChoiceRow
            appearance={{ icon: 'theme-light-dark', accent: 'violet' }}
            title={t('settings.theme')}
            options={THEME_PREFERENCES.map(theme => ({
              value: theme,
              title: t(`settings.themes.${theme}`),
            }))}
            selectedValue={profile.theme}
            onSelect={viewModel.selectTheme}
          />
          <ChoiceRow<Language | null>
            appearance={{ icon: 'translate', accent: 'cyan' }}
            title={t('settings.language')}
            options={[
              { value: null, title: t('settings.systemLanguage') },
              ...LANGUAGES.map(language => ({ value: language, title: LANGUAGE_NAMES[language] })),
            ]}
            selectedValue={viewModel.language}
            onSelect={viewModel.selectLanguage}
          />
        </Card>
      </Section>
      <Card>
        <SwitchRow
          appearance={{
            icon: Platform.OS === 'android' ? 'fingerprint' : 'face-recognition',
            accent: 'emerald',
          }}
          title={
            Platform.OS === 'android' ? t('settings.lock.androidTitle') : t('settings.lock.title')
          }
          subtitle={t('settings.lock.hint')}
          isOn={viewModel.isLockEnabled}
          onChange={viewModel.setLockEnabled}
        />
        <ListRow
          appearance={{ icon: 'shield-lock-outline', accent: 'teal' }}
          title={t('settings.security')}
          subtitle={t('settings.securityHint')}
          isMultiline
          hasChevron
          onPress={() => navigation.navigate('SecurityAndPrivacy')}
        />
      </Card>
      <Card>
        <SubscriptionRow />
      </Card>
      <UserAccountActions />
      <Text variant="caption" color="muted" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
