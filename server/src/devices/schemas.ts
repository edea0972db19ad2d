import { z } from 'zod';
import { nicknameSchema } from '../posts/nickname.js';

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

export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;
