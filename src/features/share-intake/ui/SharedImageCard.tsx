import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {PhotoViewer} from '@/entities/photo/ui/PhotoViewer';

import type {SharedText} from '../model/useSharedText';

interface SharedImageCardProps {
  uri: string;
  status: SharedText['status'];
}

/** Shows nothing for an image that cannot be displayed. */
export function SharedImageCard({
  uri,
  status,
}: SharedImageCardProps): ReactElement | null {
  const {t} = useTranslation('shareIntake');
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const captions = {
    reading: t('source.reading'),
    ready: t('source.tapToCompare'),
    unreadable: t('source.tapToView'),
    tooLong: t('source.tapToView'),
  };

  return hasLoadFailed ? null : (
    <>
      <Card
        className="flex-row items-center gap-3 p-3 pr-4"
        onPress={() => setIsEnlarged(true)}>
        <View
          aria-hidden
          className="overflow-hidden rounded-sm border border-border bg-inset">
          <Image
            source={{uri}}
            resizeMode="cover"
            style={{width: 64, height: 88}}
            onError={() => setHasLoadFailed(true)}
          />
        </View>
        <View className="flex-1">
          <Text variant="strong">{t('source.image')}</Text>
          <Text variant="caption">{captions[status]}</Text>
        </View>
        <Icon icon={Maximize2} color="muted" size={20} />
      </Card>
      {isEnlarged && (
        <PhotoViewer
          uri={uri}
          label={t('source.image')}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}
