import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useErrorToast } from '../../components/ToastProvider';
import { useProfile } from '../../hooks/appContext';
import { useUpdateProfile } from '../../hooks/profile';
import { OwnKeyRow } from '../Capture/components/OwnKeyRow';
import { PrivacyNotice } from '../shared/PrivacyNotice';

export function SecurityAndPrivacyScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const showError = useErrorToast();
  const { mutate: updateProfile } = useUpdateProfile();
  return (
    <Screen title={t('settings.security')}>
      <Card>
        <SwitchRow
          title={t('privacy.usageStats')}
          subtitle={t('privacy.usageStatsHint')}
          isOn={profile.usageStats}
          onChange={usageStats => updateProfile({ usageStats }, { onError: showError })}
        />
      </Card>
      <Card>
        <OwnKeyRow />
      </Card>
      <Section title={t('settings.privacyNotice')}>
        <PrivacyNotice />
      </Section>
    </Screen>
  );
}
