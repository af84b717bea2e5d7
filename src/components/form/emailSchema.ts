import * as yup from 'yup';
import { getFieldErrorMessage } from '../../services/api/errorMessages';

export const emailSchema = yup
  .string()
  .trim()
  .lowercase()
  .required('Enter your email')
  .email(getFieldErrorMessage('invalid_email'));
