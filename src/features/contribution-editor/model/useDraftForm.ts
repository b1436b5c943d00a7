import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useEffectEvent} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema} from 'yup';

interface DraftFormOptions<Fields> {
  schema: AnyObjectSchema;
  initialFields: Fields;
  /** Called on every keystroke, valid or not, so that the draft never lags. */
  onChange: (fields: Fields) => void;
  /** Shows the errors of fields that the user has not touched. */
  isChecked: boolean;
}

/** A form over part of the draft. */
export function useDraftForm<Fields extends FieldValues>({
  schema,
  initialFields,
  onChange,
  isChecked,
}: DraftFormOptions<Fields>): UseFormReturn<Fields> {
  const form = useForm<Fields>({
    resolver: yupResolver(schema) as Resolver<Fields>,
    defaultValues: initialFields as DefaultValues<Fields>,
    mode: isChecked ? 'onChange' : 'onTouched',
  });
  const {subscribe, trigger} = form;
  const handleChange = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({values, type}) {
          if (type === 'change') {
            handleChange({...values});
          }
        },
      }),
    [subscribe],
  );

  useEffect(() => {
    if (isChecked) {
      trigger(undefined, {shouldFocus: true});
    }
  }, [isChecked, trigger]);

  return form;
}
