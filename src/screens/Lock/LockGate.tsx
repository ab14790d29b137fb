import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useStyles } from './LockGate.styles';
import { useLockViewModel } from './viewmodel/useLockViewModel';

/**
 * Mounts `children` only after the first unlock. A later lock covers them without unmounting, so
 * an open form keeps its text. The cover also hides them in the app switcher.
 */
export function LockGate({ isEnabled, children }: PropsWithChildren<{ isEnabled: boolean }>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLocked, isCovered, hasBeenUnlocked, hasFailed, isPrompting, requestUnlock } =
    useLockViewModel(isEnabled);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        {hasBeenUnlocked && children}
      </View>
      {isCovered && (
        <View style={styles.cover}>
          <Logo />
          {isLocked && (
            <>
              <Text role="heading" variant="heading" align="center">
                {t('settings.lock.locked')}
              </Text>
              {hasFailed && (
                <Text role="alert" color="muted" align="center">
                  {t('settings.lock.failed')}
                </Text>
              )}
              <View style={styles.action}>
                <Button
                  icon="lock-open-outline"
                  label={t('settings.lock.unlock')}
                  isLoading={isPrompting}
                  onPress={requestUnlock}
                />
              </View>
            </>
          )}
        </View>
      )}
    </View>
  );
}
