import {cn} from '@gluestack-ui/utils/nativewind-utils';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {createContext, useContext, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

import {usePhotoUri} from '../api/usePhotoUri';
import type {PhotoSize} from '../model/photoFiles';
import {PhotoViewer} from './PhotoViewer';

/** URIs by photo id, for photos that are on the phone but not yet on the server. */
export const LocalPhotoUrisContext = createContext<Record<string, string>>({});

interface PhotoProps {
  photoId: string;
  label: string;
  size?: PhotoSize;
  isZoomable?: boolean;
  /** Must give the photo its dimensions. */
  className: string;
}

export function Photo({
  photoId,
  label,
  size = 'full',
  isZoomable = false,
  className,
}: PhotoProps): ReactElement {
  const {t} = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const localUri = useContext(LocalPhotoUrisContext)[photoId];
  const query = usePhotoUri(localUri === undefined ? photoId : null, size);
  const uri = localUri ?? query.data;
  const frameClassName = cn('overflow-hidden rounded-lg bg-inset', className);

  if (!uri) {
    return (
      <View
        accessible
        role={query.isError ? 'img' : 'progressbar'}
        aria-label={query.isError ? t('photo.unavailable') : t('loading')}
        className={cn(frameClassName, 'items-center justify-center gap-1')}>
        <Icon
          icon={query.isError ? ImageOff : ImageIcon}
          color="outline"
          size={28}
        />
        {query.isError && size === 'full' && (
          <Text variant="caption">{t('photo.unavailable')}</Text>
        )}
      </View>
    );
  }

  const image = (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{uri}}
      style={{width: '100%', height: '100%'}}
    />
  );
  if (!isZoomable) {
    return <View className={frameClassName}>{image}</View>;
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('photo.enlarge', {label})}
        onPress={() => setIsViewerOpen(true)}
        className={cn(frameClassName, 'active:opacity-80')}>
        {image}
        {size === 'full' && (
          <View className="absolute right-2 top-2 rounded-full bg-black/60 p-2">
            <Icon icon={Maximize2} color="white" size={16} />
          </View>
        )}
      </Pressable>
      {isViewerOpen && (
        <ZoomedPhoto
          photoId={photoId}
          localUri={localUri}
          previewUri={uri}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

interface ZoomedPhotoProps {
  photoId: string;
  localUri: string | undefined;
  previewUri: string;
  label: string;
  onClose: () => void;
}

/** Shows `previewUri`, which may be a thumbnail, until the full photo loads. */
function ZoomedPhoto({
  photoId,
  localUri,
  previewUri,
  ...props
}: ZoomedPhotoProps): ReactElement {
  const {data: fullUri} = usePhotoUri(
    localUri === undefined ? photoId : null,
    'full',
  );
  return <PhotoViewer uri={fullUri ?? previewUri} {...props} />;
}
