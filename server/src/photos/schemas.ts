import { z } from 'zod';

export const PHOTO_KEY_PATTERN = /^[0-9a-f-]{36}\.jpg$/;

const photoKeySchema = z.string().regex(PHOTO_KEY_PATTERN, 'must be the photoKey of a post');

export const photoParamsSchema = z.object({ key: photoKeySchema });

export const uploadedPhotoSchema = z
  .object({ photoKey: photoKeySchema })
  .meta({ id: 'UploadedPhoto' });

export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
