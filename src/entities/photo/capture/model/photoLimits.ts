export const MAX_PHOTO_BYTES = 3 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
