import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface ProgressSegmentsProps {
  stepIndex: number;
  stepCount: number;
}

export function ProgressSegments({
  stepIndex,
  stepCount,
}: ProgressSegmentsProps): ReactElement {
  const {t} = useTranslation('guidance');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress')}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      className="flex-row gap-1 px-4 py-3">
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          className={cn(
            'h-1.5 flex-1 rounded-full',
            index <= stepIndex ? 'bg-brand-text' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
