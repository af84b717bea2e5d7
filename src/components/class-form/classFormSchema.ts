import * as yup from 'yup';
import type { Category, Photo } from '../../services/api/generatedApi';
import type { GeoPoint } from '../../types/map';
import { convertToAsciiDigits } from '../../utils/asciiDigits';
import { parseAmount } from '../../utils/parseAmount';
import { convertToInstant } from '../../utils/wallTime';
import { PAYMENT_METHODS } from '../bookings/paymentMethods';
import { CLASS_FORMATS } from '../classes/classFormats';
import { CLASS_LEVELS } from '../classes/classLevels';
import { createTextSchema } from '../form/textSchema';

export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_WHAT_TO_BRING_LENGTH = 300;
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
  level: yup.string().oneOf(CLASS_LEVELS).defined().nullable(),
  language: createTextSchema(0, 40),
  whatToBring: createTextSchema(0, MAX_WHAT_TO_BRING_LENGTH),
  date: yup.string().defined(),
  time: yup.string().defined(),
  timeZone: yup.string().defined(),
  /** While false, the time zone follows the pin. */
  isTimeZoneSelected: yup.boolean().defined(),
  durationMin: yup.number().defined(),
  /** Null for a single class. */
  intervalWeeks: yup.number().defined().nullable(),
  /** While null, `weekdays` and `endDate` follow the start date. */
  weekdays: yup.array(yup.number().defined()).defined().nullable(),
  endDate: yup.string().defined().nullable(),
  excludedDates: yup.array(yup.string().defined()).defined(),
  format: yup.string().oneOf(CLASS_FORMATS).defined(),
  address: yup.string().trim().defined(),
  point: yup.mixed<GeoPoint>().defined().nullable(),
  placeId: yup.string().defined().nullable(),
  meetingUrl: yup.string().trim().defined(),
  capacity: yup
    .string()
    .transform(convertToAsciiDigits)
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
  .test('weekdays', ({ intervalWeeks, weekdays }, { createError }) => {
    if (intervalWeeks === null || weekdays?.length !== 0) return true;
    return createError({ path: 'weekdays', message: 'Choose at least one day' });
  })
  .test('price', ({ price, currency }, { createError }) => {
    const message =
      price === '' ? 'Enter a price, or 0 for a free class' : parseAmount(price, currency).error;
    return message === undefined || createError({ path: 'price', message });
  });
