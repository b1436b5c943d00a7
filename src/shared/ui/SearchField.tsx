import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {Input, type InputProps} from '@/components/ui/Input';

import {useTheme} from '../theme/ThemeProvider';

interface SearchFieldProps extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Raises the field above a map. */
  isFloating?: boolean;
}

export function SearchField({
  label,
  isFloating = false,
  ...props
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {shadows} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={{boxShadow: isFloating ? shadows.floating : shadows.card}}
      className={cn(
        'min-h-14 flex-row items-center gap-3 rounded-xl border bg-card pl-4 pr-1',
        isFocused ? 'border-brand-text' : 'border-border',
      )}>
      <Icon icon={Search} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
