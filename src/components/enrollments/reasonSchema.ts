import { createTextSchema } from '../form/textSchema';

export const reasonSchema = createTextSchema(1, 500);
