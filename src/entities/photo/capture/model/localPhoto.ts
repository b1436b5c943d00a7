import {object, string, type ObjectSchema} from 'yup';

/** A JPEG on the phone. `id` is also its id on the server, once uploaded. */
export interface LocalPhoto {
  id: string;
  /** A name, not a path: iOS moves the app's directory on updates. */
  fileName: string;
}

export const localPhotoSchema: ObjectSchema<LocalPhoto> = object({
  id: string().required(),
  fileName: string().required(),
});

export class LocalPhotoMissingError extends Error {
  constructor({fileName}: LocalPhoto) {
    super(`The photo file ${fileName} does not exist`);
    this.name = 'LocalPhotoMissingError';
  }
}
