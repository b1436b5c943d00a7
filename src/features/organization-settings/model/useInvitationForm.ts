import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {useInviteMembers} from '@/entities/organization/api/memberQueries';
import {limits} from '@/shared/api/generated/limits';
import type {Schemas} from '@/shared/api/types';

import {splitEmailList} from './splitEmailList';

const MAX_EMAIL_COUNT = limits.NewInvitations.emails.maxItems;

interface InvitationValues {
  text: string;
  role: Schemas['Role'];
}

interface InvitationForm {
  control: Control<InvitationValues>;
  emailCount: number;
  role: Schemas['Role'];
  setRole: (role: Schemas['Role']) => void;
  send: () => void;
  isSending: boolean;
  error: Error | null;
  /** Undefined while the form shows. */
  results: Schemas['InvitationResult'][] | undefined;
  /** Shows the form again, with only the addresses that were refused. */
  returnToForm: () => void;
}

export function useInvitationForm(): InvitationForm {
  const {t} = useTranslation('organizationSettings');
  const invitation = useInviteMembers();
  const {control, handleSubmit, reset, setValue} = useForm<InvitationValues>({
    defaultValues: {text: '', role: 'courier'},
    resolver: yupResolver(
      object({
        role: string<Schemas['Role']>().required(),
        text: string()
          .defined()
          .test(
            'min',
            t('invite.required'),
            text => splitEmailList(text).length > 0,
          )
          .test(
            'max',
            t('invite.tooMany', {max: MAX_EMAIL_COUNT}),
            text => splitEmailList(text).length <= MAX_EMAIL_COUNT,
          ),
      }),
    ),
  });
  const [text, role] = useWatch({control, name: ['text', 'role']});
  const results = invitation.data?.results;

  return {
    control,
    emailCount: splitEmailList(text).length,
    role,
    setRole: nextRole => setValue('role', nextRole),
    send: handleSubmit(values =>
      invitation.mutate({
        emails: splitEmailList(values.text),
        role: values.role,
      }),
    ),
    isSending: invitation.isPending,
    error: invitation.error,
    results,
    returnToForm() {
      const invalidEmails = (results ?? [])
        .filter(result => result.outcome === 'invalid_email')
        .map(result => result.email);
      reset({text: invalidEmails.join('\n'), role});
      invitation.reset();
    },
  };
}
