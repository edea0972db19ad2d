import { z } from 'zod';
import { nicknameSchema } from '../posts/nickname.js';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export const deviceRegistrationSchema = z
  .strictObject({
    deviceId: z.uuid().toLowerCase().meta({
      description: 'A random UUID that the device keeps secret: it can be exchanged for a token.',
    }),
    nickname: nicknameSchema,
  })
  .meta({ id: 'DeviceRegistration' });

export const deviceCredentialsSchema = z
  .object({
    authToken: z.string(),
    authorId: z.uuid().meta({ description: "The public identifier on this device's posts." }),
  })
  .meta({ id: 'DeviceCredentials' });

export const sequenceHeadersSchema = z.object({
  'request-sequence': z.coerce.number().int().min(1).max(MAX_POSTGRES_INTEGER).optional().meta({
    description:
      'A counter that the device raises for each request. The write is refused if one with a higher value was applied. Registration resets it.',
  }),
});

export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;
