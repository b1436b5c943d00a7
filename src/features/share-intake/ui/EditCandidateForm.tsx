import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {FormTextField} from '@/shared/ui/FormTextField';
import {SheetFooter} from '@/shared/ui/SheetBody';

import {editFormSchema, joinLines} from '../model/addressText';

interface EditCandidateFormProps {
  text: string;
  onSave: (text: string) => void;
  onRemove?: () => void;
}

export function EditCandidateForm({
  text,
  onSave,
  onRemove,
}: EditCandidateFormProps): ReactElement {
  const {t} = useTranslation(['shareIntake', 'common']);
  const {control, handleSubmit} = useForm({
    defaultValues: {text},
    resolver: yupResolver(editFormSchema),
  });

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={t('edit.label')}
        multiline
        autoCorrect={false}
        autoCapitalize="words"
      />
      {onRemove && (
        <Button variant="danger" label={t('edit.remove')} onPress={onRemove} />
      )}
      <SheetFooter>
        <Button
          label={t('common:actions.save')}
          onPress={handleSubmit(values => onSave(joinLines(values.text)))}
        />
      </SheetFooter>
    </>
  );
}
