import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {tones} from '@/components/ui/tones';

import type {FieldDescription} from '../../model/describeDiff';
import {changeAppearances} from '../appearance';

function ValueLine({
  kind,
  value,
}: {
  kind: 'added' | 'removed';
  value: string | null;
}): ReactElement | null {
  const {icon, tone} = changeAppearances[kind];
  const {fillClassName, textClassName, color} = tones[tone];
  return value === null ? null : (
    <View className={`flex-row gap-2 px-2.5 py-2 ${fillClassName}`}>
      <View className="pt-[3px]">
        <Icon icon={icon} color={color} size={16} />
      </View>
      <Text className={`flex-1 font-medium ${textClassName}`}>{value}</Text>
    </View>
  );
}

/** A field's value, or its previous value above the proposed one. */
export function FieldRow({
  label,
  value,
  previousValue,
}: FieldDescription): ReactElement {
  const {t} = useTranslation('contribution');

  if (previousValue === undefined) {
    return (
      <View
        accessible
        role="group"
        aria-label={t('diff.fieldValue', {field: label, value})}
        className="flex-row items-baseline gap-3">
        <Text variant="caption" className="w-1/3">
          {label}
        </Text>
        <Text className="flex-1 font-medium">{value}</Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={t('diff.fieldChange', {
        field: label,
        before: previousValue ?? t('diff.none'),
        after: value ?? t('diff.none'),
      })}
      className="gap-1">
      <Text variant="caption">{label}</Text>
      <View className="overflow-hidden rounded-sm">
        <ValueLine kind="removed" value={previousValue} />
        <ValueLine kind="added" value={value} />
      </View>
    </View>
  );
}
