import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {IconTile} from '@/components/ui/IconTile';
import {Text} from '@/components/ui/Text';
import type {Tone} from '@/components/ui/tones';

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

const ROW_CLASS_NAME = 'min-h-[72px] flex-row items-center gap-3 px-4 py-2.5';
const PRESSABLE_ROW_CLASS_NAME = `${ROW_CLASS_NAME} active:bg-inset`;

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text
          variant="strong"
          className={cn(tone === 'danger' && 'text-danger')}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
    </>
  );
}

export function ListRow({
  trailing,
  onPress,
  ...content
}: ListRowProps): ReactElement {
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={PRESSABLE_ROW_CLASS_NAME}>
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon icon={ChevronRight} color="muted" size={20} />
      ) : (
        trailing
      )}
    </Pressable>
  ) : (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...content} />
      {trailing}
    </View>
  );
}

export function ChoiceRow({
  isSelected,
  onPress,
  ...content
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={PRESSABLE_ROW_CLASS_NAME}>
      <RowContent {...content} />
      <View
        className={cn(
          'h-7 w-7 items-center justify-center rounded-full border-2',
          isSelected
            ? 'border-brand-text bg-brand-text'
            : 'border-outline bg-transparent',
        )}>
        {isSelected && <Icon icon={Check} color="card" size={18} />}
      </View>
    </Pressable>
  );
}

/** The whole row is the switch, so that it can be hit with a thumb. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={PRESSABLE_ROW_CLASS_NAME}>
      <RowContent {...content} />
      <View
        className={cn(
          'w-[52px] rounded-full p-1',
          value ? 'items-end bg-brand-text' : 'items-start bg-outline',
        )}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
