import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import type {Directions, Marker} from '@/entities/building/model/types';
import {StepView} from '@/entities/building/ui/StepView';

const ANIMATION = {type: 'timing', duration: 240} as const;
const SWIPE_THRESHOLD = 12;
const RENDERED_PAGE_COUNT = 5;

interface StepCarouselProps {
  path: Directions;
  door: Marker | undefined;
  stepIndex: number;
  onStepChange: (index: number) => void;
}

/** Leaves vertical drags to the page's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

export function StepCarousel({
  path,
  door,
  stepIndex,
  onStepChange,
}: StepCarouselProps): ReactElement {
  const {t} = useTranslation('guidance');
  const {width} = useSafeAreaFrame();
  // Without a height in points, the carousel's pages keep their first one.
  const [height, setHeight] = useState<number>();
  const carouselRef = useRef<CarouselRef>(null);

  useEffect(() => {
    carouselRef.current?.scrollTo({index: stepIndex});
  }, [stepIndex]);

  return (
    <View
      className="flex-1"
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      <Carousel
        ref={carouselRef}
        data={path.steps}
        keyExtractor={step => step.id}
        itemSize={width}
        style={{position: 'absolute', width, height: height ?? '100%'}}
        animation={ANIMATION}
        renderWindowSize={RENDERED_PAGE_COUNT}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={onStepChange}
        renderItem={({item: step, index}) => (
          <View
            role="group"
            aria-label={t('step', {
              number: index + 1,
              count: path.steps.length,
            })}
            className="flex-1">
            <ScrollView
              className="touch-pan-y"
              contentContainerStyle={{
                flexGrow: 1,
                paddingHorizontal: 16,
                paddingBottom: 4,
              }}>
              <StepView step={step} door={door} path={path} />
            </ScrollView>
          </View>
        )}
      />
    </View>
  );
}
