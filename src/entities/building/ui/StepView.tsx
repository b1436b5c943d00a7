import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {Photo} from '@/entities/photo/ui/Photo';

import {isEntranceStep} from '../model/directions';
import {getFacts} from '../model/facts';
import type {Directions, Marker, Step} from '../model/types';
import {AccessBadges} from './AccessBadges';
import {FactTiles} from './FactTiles';
import {StepIllustration} from './StepIllustration';

interface StepViewProps {
  step: Step;
  /** The path that `step` is part of. */
  path: Directions;
  /** The chosen door. An entrance step without a marker shows its code and hours. */
  door?: Marker | null;
}

/** One step as a courier sees it. The photo grows into the room that the text leaves. */
export function StepView({step, path, door}: StepViewProps): ReactElement {
  const {t} = useTranslation('building');
  const marker = path.markers.find(({id}) => id === step.markerId);
  const photoId = step.photoId ?? marker?.photoId;
  const entrance = marker ?? (isEntranceStep(path.steps, step) ? door : null);
  const kindName = t(`stepKinds.${step.kind}`);

  return (
    <View className="grow gap-3">
      <View className="min-h-[132px] grow">
        {photoId ? (
          <Photo
            isZoomable
            photoId={photoId}
            label={t('photoOf', {name: kindName})}
            className="absolute inset-0"
          />
        ) : (
          <StepIllustration kind={step.kind} />
        )}
      </View>
      <Text variant="instruction">{step.text}</Text>
      <FactTiles facts={getFacts([step], entrance)} />
      <AccessBadges steps={[step]} accessHours={entrance?.accessHours} />
    </View>
  );
}
