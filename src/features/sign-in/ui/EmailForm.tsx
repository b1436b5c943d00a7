import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {Button} from '@/components/ui/Button';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {limits} from '@/shared/api/generated/limits';
import {i18n} from '@/shared/i18n/i18n';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Notice} from '@/shared/ui/Notice';

import type {SignIn} from '../model/useSignIn';
import {FailureNotice} from './FailureNotice';
import {GoogleButton} from './GoogleButton';

const getInvalidMessage = (): string => i18n.t('signIn:email.invalid');
const schema = object({
  email: string().trim().required(getInvalidMessage).email(getInvalidMessage),
});

interface EmailFormProps {
  signIn: SignIn;
  initialEmail: string;
}

export function EmailForm({
  signIn,
  initialEmail,
}: EmailFormProps): ReactElement {
  const {t} = useTranslation('signIn');
  const {googleSignIn} = useAdapters();
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {email: initialEmail},
  });
  const requestCode = handleSubmit(({email}) =>
    signIn.submit({type: 'request_code', email}),
  );

  return (
    <>
      {signIn.needsEmailConfirmation && (
        <Notice message={t('google.confirmEmail')} />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        maxLength={limits.CodeRequest.email.maxLength}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => requestCode()}
      />
      <FailureNotice failure={signIn.failure} />
      <Button
        label={t('email.submit')}
        isLoading={signIn.pendingType === 'request_code'}
        onPress={requestCode}
      />
      {googleSignIn.isConfigured && (
        <GoogleButton
          isBusy={signIn.pendingType === 'google'}
          onPress={() => signIn.submit({type: 'google'})}
        />
      )}
    </>
  );
}
