import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Illustration} from '@/shared/ui/Illustration';

import {stepIcons} from '../model/icons';
import type {Step} from '../model/types';

const LARGE_SCALE = 1.4;
const MIN_LARGE_HEIGHT = 230;

/** Fills its parent in place of a step's photo. */
export function StepIllustration({kind}: Pick<Step, 'kind'>): ReactElement {
  const [isLarge, setIsLarge] = useState(false);

  return (
    <View
      className="absolute inset-0 items-center justify-center rounded-lg bg-inset"
      onLayout={({nativeEvent}) =>
        setIsLarge(nativeEvent.layout.height >= MIN_LARGE_HEIGHT)
      }>
      <Illustration icon={stepIcons[kind]} scale={isLarge ? LARGE_SCALE : 1} />
    </View>
  );
}
