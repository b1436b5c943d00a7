import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function SkeletonRows({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View
          key={index}
          className="h-[72px] flex-row items-center gap-3 px-4"
          style={{opacity: 1 - index / (rowCount + 1)}}>
          <View className="h-11 w-11 rounded-md bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/4 rounded-full bg-border" />
            <View className="h-3 w-2/5 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </View>
  );
}
