import * as yup from 'yup';
import type { Category, Photo } from '../../services/api/generatedApi';
import type { GeoPoint } from '../../types/map';
import { parseAmount } from '../../utils/parseAmount';
import { convertToInstant } from '../../utils/wallTime';
import { PAYMENT_METHODS } from '../bookings/paymentMethods';
import { CLASS_FORMATS } from '../classes/classFormats';
import { createTextSchema } from '../form/textSchema';

export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_CAPACITY = 500;

const fieldsSchema = yup.object({
  coverPhoto: yup.mixed<Photo>().defined().nullable(),
  title: createTextSchema(3, 80),
  category: yup
    .mixed<Pick<Category, 'id' | 'name'>>()
    .defined()
    .nullable()
    .test('required', 'Choose a category', (category) => category !== null),
  description: createTextSchema(0, MAX_DESCRIPTION_LENGTH),
  date: yup.string().defined(),
  time: yup.string().defined(),
  timeZone: yup.string().defined(),
  /** While false, the time zone follows the pin. */
  isTimeZoneSelected: yup.boolean().defined(),
  durationMin: yup.number().defined(),
  format: yup.string().oneOf(CLASS_FORMATS).defined(),
  address: yup.string().trim().defined(),
  point: yup.mixed<GeoPoint>().defined().nullable(),
  placeId: yup.string().defined().nullable(),
  meetingUrl: yup.string().trim().defined(),
  capacity: yup
    .string()
    .trim()
    .defined()
    .test(
      'range',
      `Enter a number from 1 to ${MAX_CAPACITY}`,
      (text) => /^0*[1-9]\d*$/.test(text) && Number(text) <= MAX_CAPACITY,
    ),
  price: yup.string().trim().defined(),
  currency: yup.string().defined(),
  paymentMethods: yup.array(yup.string().oneOf(PAYMENT_METHODS).defined()).defined(),
});

export type ClassFormValues = yup.InferType<typeof fieldsSchema>;

/** Checks what a draft needs. The server checks the publishing rules. */
export const classFormSchema = fieldsSchema
  .test('time', (values, { createError }) => {
    if (convertToInstant(values, values.timeZone)) return true;
    return createError({ path: 'time', message: 'The clocks skip this time on that day' });
  })
  .test('price', ({ price, currency }, { createError }) => {
    const message =
      price === '' ? 'Enter a price, or 0 for a free class' : parseAmount(price, currency).error;
    return message === undefined || createError({ path: 'price', message });
  });
