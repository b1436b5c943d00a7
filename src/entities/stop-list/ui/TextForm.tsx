import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {Button} from '@/components/ui/Button';
import type {TextFieldProps} from '@/components/ui/TextField';
import {FormTextField} from '@/shared/ui/FormTextField';
import {SheetFooter} from '@/shared/ui/SheetBody';

interface TextFormProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'multiline' | 'autoFocus' | 'selectTextOnFocus'
> {
  initialText: string;
  maxLength: number;
  /** Makes the text required, with this error. */
  requiredMessage?: string;
  submitLabel: string;
  onSubmit: (trimmedText: string) => void;
  /** Shown above the field, for controls that fill it. */
  renderSuggestions?: (
    text: string,
    setText: (text: string) => void,
  ) => ReactNode;
}

/** One text field and its submit button, for a sheet. */
export function TextForm({
  initialText,
  maxLength,
  requiredMessage,
  submitLabel,
  onSubmit,
  renderSuggestions,
  ...field
}: TextFormProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const {control, handleSubmit, setValue, watch} = useForm({
    defaultValues: {text: initialText},
    resolver: yupResolver(
      object({
        text: string()
          .defined()
          .trim()
          .min(requiredMessage ? 1 : 0, requiredMessage)
          .max(maxLength, t('limit.tooLong', {max: maxLength})),
      }),
    ),
  });
  const submit = handleSubmit(({text}) => onSubmit(text));

  return (
    <>
      {renderSuggestions?.(watch('text'), text => setValue('text', text))}
      <FormTextField
        control={control}
        name="text"
        enterKeyHint={field.multiline ? undefined : 'done'}
        onSubmitEditing={field.multiline ? undefined : () => submit()}
        {...field}
      />
      <SheetFooter>
        <Button label={submitLabel} onPress={submit} />
      </SheetFooter>
    </>
  );
}
