import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useBackButton } from '../../../components/useBackButton';
import { SIGN_IN_FORM_SCHEMAS, type SignInMode } from '../../../domain/signInForm';
import { useAuthenticate } from '../../../hooks/authentication';

export function useSignInViewModel() {
  const [mode, setMode] = useState<SignInMode>('signIn');
  const authentication = useAuthenticate();
  const form = useForm({
    resolver: zodResolver(SIGN_IN_FORM_SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });
  const request = authentication.variables;

  function changeMode(nextMode: SignInMode): void {
    form.clearErrors();
    authentication.reset();
    setMode(nextMode);
  }

  useBackButton(mode !== 'signIn', () => changeMode('signIn'));

  return {
    mode,
    control: form.control,
    error: authentication.error,
    pendingMethod: authentication.isPending ? request?.method : undefined,
    resetEmail:
      authentication.isSuccess && request?.method === 'resetPassword' ? request.email : undefined,
    changeMode,
    focusPassword: () => form.setFocus('password'),
    submitForm: form.handleSubmit(values => authentication.mutate({ method: mode, ...values })),
    signInWithGoogle: () => authentication.mutate({ method: 'google' }),
  };
}
