import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapMinus from 'lucide-react-native/icons/map-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {useStopCompletion} from '@/entities/stop-list/ui/useStopCompletion';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {useGuidance} from '../model/useGuidance';
import {useMiniMapVisibility} from '../model/useMiniMapVisibility';
import {MiniMap} from './MiniMap';
import {ProgressSegments} from './ProgressSegments';
import {StepCarousel} from './StepCarousel';

export function GuidanceScreen({
  route,
  navigation,
}: RootScreenProps<'Guidance'>): ReactElement {
  const {t} = useTranslation(['guidance', 'common']);
  const {
    title,
    subtitle,
    status,
    path,
    door,
    stepIndex,
    setStepIndex,
    currentMarker,
    ...guidance
  } = useGuidance();
  const completion = useStopCompletion(route.params.stop);
  const miniMap = useMiniMapVisibility(path.steps[stepIndex]);
  const stepCount = path.steps.length;

  if (status !== 'ready') {
    return (
      <Screen title={title}>
        {status === 'loading' && <SkeletonRows />}
        {status === 'error' && (
          <ErrorState error={guidance.error} onRetry={guidance.refetch} />
        )}
        {status !== 'loading' && status !== 'error' && (
          <EmptyState
            icon={status === 'locked' ? Lock : Footprints}
            title={t(`${status}.title`)}
            message={t(`${status}.message`)}
            action={{label: t('backToAddress'), onPress: navigation.goBack}}
          />
        )}
      </Screen>
    );
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        className="min-w-24"
        label={t('common:actions.back')}
        accessibilityLabel={t('previous')}
        isDisabled={stepIndex === 0}
        onPress={() => setStepIndex(stepIndex - 1)}
      />
      {stepIndex < stepCount - 1 ? (
        <Button
          className="flex-1"
          label={t('common:actions.next')}
          onPress={() => setStepIndex(stepIndex + 1)}
        />
      ) : (
        <Button
          className="flex-1"
          icon={Check}
          label={t('delivered')}
          onPress={completion?.deliver ?? guidance.finish}
        />
      )}
    </View>
  );

  return (
    <Screen
      layout="list"
      title={title}
      subtitle={subtitle}
      actions={
        currentMarker &&
        miniMap.canToggle && (
          <IconButton
            variant="header"
            icon={miniMap.isVisible ? MapMinus : MapIcon}
            label={miniMap.isVisible ? t('hideMap') : t('showMap')}
            onPress={miniMap.toggle}
          />
        )
      }
      footer={footer}>
      <ProgressSegments stepIndex={stepIndex} stepCount={stepCount} />
      <StepCarousel
        path={path}
        door={door}
        stepIndex={stepIndex}
        onStepChange={setStepIndex}
      />
      {currentMarker && miniMap.isVisible && (
        <MiniMap markers={path.markers} currentMarker={currentMarker} />
      )}
      {completion?.sheets}
    </Screen>
  );
}
