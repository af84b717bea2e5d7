import * as yup from 'yup';
import { countCodePoints } from '../../utils/textFormat';

/** Trimmed text whose length is counted in code points, as on the server. */
export function createTextSchema(minLength: number, maxLength: number): yup.StringSchema<string> {
  return yup
    .string()
    .trim()
    .defined()
    .test(
      'minLength',
      minLength === 1 ? 'Fill this in' : `Use at least ${minLength} characters`,
      (text) => countCodePoints(text) >= minLength,
    )
    .test(
      'maxLength',
      `Use at most ${maxLength} characters`,
      (text) => countCodePoints(text) <= maxLength,
    );
}
