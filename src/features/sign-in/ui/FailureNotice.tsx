import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/shared/ui/Notice';

import type {SignIn} from '../model/useSignIn';

export function FailureNotice({
  failure,
}: Pick<SignIn, 'failure'>): ReactElement | null {
  const {t} = useTranslation();
  return (
    failure && (
      <Notice
        tone="danger"
        message={failure.message}
        action={
          failure.retry && {label: t('actions.retry'), onPress: failure.retry}
        }
      />
    )
  );
}
