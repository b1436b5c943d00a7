import {limits} from '@/shared/api/generated/limits';

export const MAX_PHOTO_BYTES = limits.PhotoUpload.file.maxLength;
export const MAX_PHOTO_SIDE_PIXELS = limits.Photo.width.maximum;
