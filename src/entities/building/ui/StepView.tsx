import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {Photo} from '@/entities/photo/ui/Photo';
import {Illustration} from '@/shared/ui/Illustration';

import {getFacts} from '../model/facts';
import {stepIcons} from '../model/icons';
import type {Marker, Step} from '../model/types';
import {AccessBadges} from './AccessBadges';
import {FactTiles} from './FactTiles';

interface StepViewProps {
  step: Step;
  /** The marker that the step is linked to. */
  marker?: Marker | null;
  /** The chosen door. A door step without a marker shows its code and hours. */
  door?: Marker | null;
}

/** One step as a courier sees it. The photo grows into the room that the text leaves. */
export function StepView({step, marker, door}: StepViewProps): ReactElement {
  const {t} = useTranslation('building');
  const photoId = step.photoId ?? marker?.photoId;
  const entrance = marker ?? (step.kind === 'door' ? door : null);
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
          <View className="absolute inset-0 items-center justify-center rounded-lg bg-inset">
            <Illustration icon={stepIcons[step.kind]} />
          </View>
        )}
      </View>
      <Text variant="instruction">{step.text}</Text>
      <FactTiles facts={getFacts([step], entrance)} />
      <AccessBadges steps={[step]} accessHours={entrance?.accessHours} />
    </View>
  );
}
