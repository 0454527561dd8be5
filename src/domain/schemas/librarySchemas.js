import { object } from 'yup';
import { createRequiredTextSchema } from './textSchemas';

export const templateNameSchema = object({ name: createRequiredTextSchema() });
