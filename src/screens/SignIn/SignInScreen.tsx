import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useStyles } from './SignInScreen.styles';
import { useSignInViewModel } from './viewmodel/useSignInViewModel';

export function SignInScreen() {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const { t } = useTranslation();
  const viewModel = useSignInViewModel();
  const { mode, control, pendingMethod, resetEmail, changeMode, submitForm } = viewModel;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isReset = mode === 'resetPassword';

  return (
    <Screen>
      <View style={styles.content}>
        {!isShortScreen && <Logo />}
        <Stack gap="xs">
          <Text role="heading" variant="title">
            {t(`auth.titles.${mode}`)}
          </Text>
          <Text color="muted">{isReset ? t('auth.resetIntro') : t('auth.tagline')}</Text>
        </Stack>
        {!isReset && (
          <>
            <Button
              variant="outline"
              icon="google"
              label={t('auth.google')}
              isLoading={pendingMethod === 'google'}
              onPress={viewModel.signInWithGoogle}
            />
            <View style={styles.separator}>
              <View style={styles.separatorLine} />
              <Text variant="caption" color="muted">
                {t('auth.or')}
              </Text>
              <View style={styles.separatorLine} />
            </View>
          </>
        )}
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          returnKeyType={isReset ? 'send' : 'next'}
          onSubmitEditing={() => (isReset ? submitForm() : viewModel.focusPassword())}
        />
        {!isReset && (
          <FormTextField
            control={control}
            name="password"
            label={t('auth.password')}
            hint={mode === 'register' ? t('auth.newPasswordHint') : undefined}
            secureTextEntry={!isPasswordVisible}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={mode === 'register' ? 'new-password' : 'current-password'}
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
            trailing={
              <IconButton
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                label={isPasswordVisible ? t('auth.hidePassword') : t('auth.showPassword')}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
        )}
        <ErrorNotice error={viewModel.error} />
        {resetEmail !== undefined && (
          <Notice
            icon="email-check-outline"
            tone="positive"
            message={t('auth.resetSent', { email: resetEmail })}
          />
        )}
        <Button
          label={t(`auth.submit.${mode}`)}
          isLoading={pendingMethod === mode}
          onPress={submitForm}
        />
        {mode === 'signIn' ? (
          <View>
            <Button
              variant="text"
              isCompact
              label={t('auth.forgotPassword')}
              onPress={() => changeMode('resetPassword')}
            />
            <Button
              variant="text"
              isCompact
              label={t('auth.goToRegister')}
              onPress={() => changeMode('register')}
            />
          </View>
        ) : (
          <Button
            variant="text"
            isCompact
            label={t('auth.goToSignIn')}
            onPress={() => changeMode('signIn')}
          />
        )}
      </View>
    </Screen>
  );
}
