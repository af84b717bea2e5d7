import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/field-schemas.js';

export const categorySchema = z
  .object({ id: idSchema, name: z.string(), isGlobal: z.boolean() })
  .meta({ id: 'Category' });
export type Category = z.output<typeof categorySchema>;

export const categoryListSchema = z
  .object({ items: z.array(categorySchema) })
  .meta({ id: 'CategoryList' });

export const newCategorySchema = z.object({
  name: createTextSchema(2, 30).overwrite((name) => name.replace(/\s+/g, ' ')),
});
