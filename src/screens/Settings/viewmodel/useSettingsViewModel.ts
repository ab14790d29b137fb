import { useTranslation } from 'react-i18next';
import { useErrorToast, useToast } from '../../../components/ToastProvider';
import type { ThemePreference } from '../../../domain/records/profile';
import { useUpdateProfile } from '../../../hooks/profile';
import { useStoredValue, useStoreValue } from '../../../hooks/useStoredValue';
import type { Language } from '../../../i18n/languages';
import { LANGUAGE_SETTING, LOCK_ENABLED_SETTING } from '../../../services/deviceSettings';
import { useAuthenticateOwner } from '../../Lock/viewmodel/useAuthenticateOwner';

export function useSettingsViewModel() {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutationOptions = { onError: useErrorToast() };
  const { data: language = null } = useStoredValue(LANGUAGE_SETTING);
  const { data: isLockEnabled = false } = useStoredValue(LOCK_ENABLED_SETTING);
  const { mutate: storeLanguage } = useStoreValue(LANGUAGE_SETTING);
  const { mutate: storeLockEnabled } = useStoreValue(LOCK_ENABLED_SETTING);
  const { mutate: updateProfile } = useUpdateProfile();
  const { mutateAsync: authenticateOwner } = useAuthenticateOwner();

  /** Turning the lock on proves that it can be opened; turning it off proves ownership. */
  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    const result = await authenticateOwner();
    if (result === 'succeeded' || (result === 'unavailable' && !isEnabled)) {
      storeLockEnabled(isEnabled, mutationOptions);
    } else if (result !== 'cancelled') {
      showToast({ message: t(`settings.lock.${result}`) });
    }
  }

  return {
    language,
    isLockEnabled,
    setLockEnabled,
    selectLanguage: (nextLanguage: Language | null) => storeLanguage(nextLanguage, mutationOptions),
    selectTheme: (theme: ThemePreference) => updateProfile({ theme }, mutationOptions),
  };
}
