import type { Control } from 'react-hook-form';
import * as yup from 'yup';
import type { ClassFilters, FilterName, PriceRange } from '../../types/classFilters';
import { formatAmountInput } from '../../utils/money';
import { parseAmount } from '../../utils/parseAmount';
import { getDeviceCurrency } from '../../utils/timeZones';
import { CLASS_FORMATS } from '../classes/classFormats';
import { CLASS_LEVELS } from '../classes/classLevels';

const priceFieldsSchema = yup.object({
  min: yup.string().trim().defined(),
  max: yup.string().trim().defined(),
  currency: yup.string().defined(),
});
type PriceFields = yup.InferType<typeof priceFieldsSchema>;

function convertToPriceRange({ min, max, currency }: PriceFields): PriceRange | null {
  const minMinor = parseAmount(min, currency).amountMinor ?? 0;
  const maxMinor = parseAmount(max, currency).amountMinor ?? null;
  return minMinor === 0 && maxMinor === null ? null : { currency, minMinor, maxMinor };
}

const priceSchema = priceFieldsSchema.test('amounts', (fields, { createError }) => {
  for (const name of ['min', 'max'] as const) {
    const message = fields[name] && parseAmount(fields[name], fields.currency).error;
    if (message) return createError({ path: `price.${name}`, message });
  }
  const range = convertToPriceRange(fields);
  if (!range || range.minMinor <= (range.maxMinor ?? Infinity)) return true;
  return createError({ path: 'price.max', message: 'Max is below Min' });
});

const datesSchema = yup
  .object({ from: yup.string().defined(), to: yup.string().defined() })
  .test('order', ({ from, to }, { createError }) => {
    if (to === '' || from <= to) return true;
    return createError({ path: 'dates.to', message: 'This is before the first day' });
  });

export const filterFormSchema = yup.object({
  categories: yup.mixed<ClassFilters['categories']>().defined(),
  format: yup.string().oneOf(CLASS_FORMATS).defined().nullable(),
  level: yup.string().oneOf(CLASS_LEVELS).defined().nullable(),
  dates: datesSchema,
  price: priceSchema,
  radiusKm: yup.number().defined().nullable(),
});
export type FilterFormValues = yup.InferType<typeof filterFormSchema>;

export interface FilterProps {
  control: Control<FilterFormValues>;
}

export function convertToFormValues({ price, ...filters }: ClassFilters): FilterFormValues {
  const { currency = getDeviceCurrency(), minMinor = 0, maxMinor = null } = price ?? {};
  return {
    ...filters,
    price: {
      currency,
      min: minMinor === 0 ? '' : formatAmountInput(minMinor, currency),
      max: maxMinor === null ? '' : formatAmountInput(maxMinor, currency),
    },
  };
}

export function convertToFilters(values: FilterFormValues): Pick<ClassFilters, FilterName> {
  return { ...values, price: convertToPriceRange(values.price) };
}
