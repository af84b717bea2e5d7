import { z } from 'zod';
import { binarySchema, idSchema } from '../http/field-schemas.js';

export const photoParamsSchema = z.object({ photoId: idSchema });

export const photoUploadSchema = z.object({ photo: binarySchema });

export const photoSchema = z
  .object({ id: idSchema, url: z.string().describe('A path on this server') })
  .meta({ id: 'Photo' });
export type Photo = z.output<typeof photoSchema>;
