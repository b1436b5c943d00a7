import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';

import {Chip} from '@/components/ui/Chip';
import {FieldError} from '@/components/ui/FieldError';
import {Section} from '@/shared/ui/Section';

export interface ChoiceOption {
  value: string | null;
  label: string;
  icon?: LucideIcon;
}

interface ChoiceFieldProps<Fields extends FieldValues> {
  control: Control<Fields>;
  name: FieldPath<Fields>;
  label: string;
  hint?: string;
  options: ChoiceOption[];
}

/** One choice among chips, bound to a field of react-hook-form. */
export function ChoiceField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Fields>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <Section title={label} footer={hint}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2">
        {options.map(({value, ...option}) => (
          <Chip
            key={String(value)}
            {...option}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : null}
    </Section>
  );
}
