import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {FieldError} from '@/components/ui/FieldError';
import {Text} from '@/components/ui/Text';
import {useBackHandler} from '@/shared/lib/useBackHandler';
import {Notice} from '@/shared/ui/Notice';

import {useCountdown} from '../model/useCountdown';
import type {SignIn} from '../model/useSignIn';
import {CODE_LENGTH, CodeCells} from './CodeCells';
import {FailureNotice} from './FailureNotice';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  signIn: SignIn;
  email: string;
  isResent: boolean;
}

export function CodeForm({
  signIn,
  email,
  isResent,
}: CodeFormProps): ReactElement {
  const {t} = useTranslation('signIn');
  const [code, setCode] = useState('');
  const secondsLeft = useCountdown(RESEND_DELAY_SECONDS);
  const isComplete = code.length === CODE_LENGTH;
  const codeError = isComplete ? signIn.codeError : null;
  useBackHandler(true, signIn.changeEmail);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      signIn.submit({type: 'verify_code', email, code: nextCode});
    }
  }

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('code.title')}
        </Text>
        <Text className="text-muted">{t('code.sentTo', {email})}</Text>
      </View>
      <CodeCells
        code={code}
        hasError={codeError !== null}
        onChange={changeCode}
      />
      {codeError && <FieldError message={codeError} />}
      {isResent && code === '' && (
        <Notice tone="success" message={t('code.resent')} />
      )}
      <FailureNotice failure={signIn.failure} />
      <View className="-mx-3 flex-row flex-wrap justify-between">
        <Button
          variant="plain"
          label={t('code.changeEmail')}
          onPress={signIn.changeEmail}
        />
        <Button
          variant="plain"
          label={
            secondsLeft > 0
              ? t('code.resendIn', {count: secondsLeft})
              : t('code.resend')
          }
          isDisabled={secondsLeft > 0}
          isLoading={signIn.pendingType === 'request_code'}
          onPress={() => signIn.submit({type: 'request_code', email})}
        />
      </View>
      <Button
        className="mt-auto"
        label={t('code.submit')}
        isDisabled={!isComplete}
        isLoading={signIn.pendingType === 'verify_code'}
        onPress={() => signIn.submit({type: 'verify_code', email, code})}
      />
    </>
  );
}
