import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {Button} from '@/components/ui/Button';
import {useUpdateUser} from '@/entities/session/api/useAccountQuery';
import {useMember} from '@/entities/session/model/useSession';
import {getErrorMessage} from '@/shared/api/ApiError';
import {limits} from '@/shared/api/generated/limits';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Notice} from '@/shared/ui/Notice';
import {SheetFooter} from '@/shared/ui/SheetBody';

const {maxLength} = limits.UserChanges.displayName;

export function DisplayNameForm({
  onSaved,
}: {
  onSaved: () => void;
}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {user} = useMember();
  const {error, isPending, mutate} = useUpdateUser();
  const {control, handleSubmit} = useForm({
    defaultValues: {displayName: user.displayName},
    resolver: yupResolver(
      object({
        displayName: string()
          .trim()
          .required(t('name.required'))
          .max(maxLength, t('name.tooLong', {max: maxLength})),
      }),
    ),
  });
  const save = handleSubmit(changes => mutate(changes, {onSuccess: onSaved}));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <SheetFooter>
        <Button
          label={t('common:actions.save')}
          isLoading={isPending}
          onPress={save}
        />
      </SheetFooter>
    </>
  );
}
