import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../../hooks/appContext';

/** Shows the system's Face ID, fingerprint or passcode prompt. */
export function useAuthenticateOwner() {
  const { t } = useTranslation();
  const { biometrics } = useApp().platform;
  return useMutation({
    mutationFn: () =>
      biometrics.authenticate({
        message: t('settings.lock.prompt'),
        cancelLabel: t('common.cancel'),
      }),
  });
}
