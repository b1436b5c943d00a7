import type {Images} from '@/shared/adapters/types';

import {Cropper} from '../phone/Cropper';
import {Gallery, type GalleryImage} from '../phone/Gallery';
import {showSystemDialog} from '../phone/systemDialog';
import {type ImageRegion, renderImage} from './renderImage';

export const images: Images = {
  async pickFromGallery(options) {
    const image = await showSystemDialog<GalleryImage | null>(close => (
      <Gallery onClose={close} />
    ));
    return (
      image &&
      renderImage(image.uri, {
        maxSide: options?.maxSide,
        mimeType: image.isPng ? 'image/png' : 'image/jpeg',
      })
    );
  },

  async crop(uri, {maxSide}) {
    const region = await showSystemDialog<ImageRegion | null>(close => (
      <Cropper uri={uri} onClose={close} />
    ));
    return region && renderImage(uri, {region, maxSide});
  },
};
