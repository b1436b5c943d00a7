import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {useTheme} from '@/shared/theme/ThemeProvider';

/** Set inside a sheet, which moves above the keyboard only for its own input. */
export const SheetInputContext = createContext<{
  onChangeText: (text: string) => void;
} | null>(null);

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<InputHandle>;
}

/** The unframed text input inside `TextField` and `SearchField`. */
export function Input({
  style,
  onChangeText,
  ...props
}: InputProps): ReactElement {
  const {colors, scheme} = useTheme();
  const sheet = useContext(SheetInputContext);
  const Component = sheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <Component
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      onChangeText={text => {
        sheet?.onChangeText(text);
        onChangeText?.(text);
      }}
      style={[
        {
          flex: 1,
          minWidth: 0,
          minHeight: 50,
          paddingVertical: 12,
          paddingHorizontal: 0,
          fontSize: 17,
          color: colors.content,
          // The frame around the input shows the focus.
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
