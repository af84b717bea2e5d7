import { daysInWeek } from 'date-fns/constants';
import type { ClassDetail, NewClass, NewSeries, Payouts } from '../../services/api/generatedApi';
import { getDeviceDate } from '../../utils/dateFormat';
import { getDeviceTimeZone } from '../../utils/deviceLocale';
import { createGeoPoint } from '../../utils/geoPoint';
import { formatAmountInput } from '../../utils/money';
import { parseAmount } from '../../utils/parseAmount';
import { getDeviceCurrency } from '../../utils/timeZones';
import { addCalendarDays, convertToInstant, convertToWallTime } from '../../utils/wallTime';
import { getDefaultEndDate, getWeekday } from '../series/seriesDates';
import type { ClassFormValues } from './classFormSchema';

const SINGLE_CLASS_VALUES = {
  intervalWeeks: null,
  weekdays: null,
  endDate: null,
  excludedDates: [],
};

export function createDefaultFormValues(payouts: Payouts): ClassFormValues {
  return {
    coverPhoto: null,
    title: '',
    category: null,
    description: '',
    level: null,
    language: '',
    whatToBring: '',
    date: addCalendarDays(getDeviceDate(), 1),
    time: '18:00',
    timeZone: getDeviceTimeZone(),
    isTimeZoneSelected: false,
    durationMin: 60,
    ...SINGLE_CLASS_VALUES,
    format: 'in_person',
    address: '',
    point: null,
    placeId: null,
    meetingUrl: '',
    capacity: '12',
    price: '',
    currency: getDeviceCurrency(),
    paymentMethods: payouts.readyMethods,
  };
}

export function convertToFormValues(yogaClass: ClassDetail): ClassFormValues {
  const { coverPhotoId, coverPhotoUrl, format, timeZone, currency } = yogaClass;
  const point = createGeoPoint(yogaClass.lat, yogaClass.lng);
  return {
    coverPhoto: coverPhotoId && coverPhotoUrl ? { id: coverPhotoId, url: coverPhotoUrl } : null,
    title: yogaClass.title,
    category: { id: yogaClass.categoryId, name: yogaClass.categoryName },
    description: yogaClass.description,
    level: yogaClass.level,
    language: yogaClass.language,
    whatToBring: yogaClass.whatToBring,
    ...convertToWallTime(yogaClass.startsAt, timeZone),
    timeZone,
    isTimeZoneSelected: point !== null || format === 'online',
    durationMin: yogaClass.durationMin,
    ...SINGLE_CLASS_VALUES,
    format,
    address: yogaClass.address ?? '',
    point,
    placeId: yogaClass.placeId,
    meetingUrl: yogaClass.meetingUrl ?? '',
    capacity: String(yogaClass.capacity),
    price: formatAmountInput(yogaClass.priceMinor, currency),
    currency,
    paymentMethods: yogaClass.paymentMethods,
  };
}

/** The copy starts on the same weekday: the first one after both the original and today. */
export function createDuplicateFormValues(yogaClass: ClassDetail): ClassFormValues {
  const values = convertToFormValues(yogaClass);
  const today = convertToWallTime(new Date(), values.timeZone).date;
  let date = addCalendarDays(values.date, daysInWeek);
  while (date <= today) date = addCalendarDays(date, daysInWeek);
  return { ...values, date, isTimeZoneSelected: false };
}

/** Returns null for a single class. */
export function convertToNewSeries(values: ClassFormValues): NewSeries | null {
  const { date, intervalWeeks, weekdays, endDate, excludedDates } = values;
  if (intervalWeeks === null) return null;
  return {
    intervalWeeks,
    weekdays: weekdays ?? [getWeekday(date)],
    endDate: endDate ?? getDefaultEndDate(date),
    excludedDates,
  };
}

/** `values` must have passed `classFormSchema`. */
export function convertToClassFields(values: ClassFormValues): NewClass {
  const startsAt = convertToInstant(values, values.timeZone);
  const { amountMinor } = parseAmount(values.price, values.currency);
  if (!values.category || !startsAt || amountMinor === undefined) {
    throw new Error('values.category, values.time or values.price was not validated');
  }

  const location =
    values.format === 'online'
      ? { meetingUrl: values.meetingUrl, address: null, lat: null, lng: null, placeId: null }
      : {
          meetingUrl: null,
          address: values.address,
          lat: values.point?.lat ?? null,
          lng: values.point?.lng ?? null,
          placeId: values.placeId,
        };
  return {
    coverPhotoId: values.coverPhoto?.id ?? null,
    title: values.title,
    categoryId: values.category.id,
    description: values.description,
    level: values.level,
    language: values.language,
    whatToBring: values.whatToBring,
    startsAt: startsAt.toISOString(),
    timeZone: values.timeZone,
    durationMin: values.durationMin,
    format: values.format,
    ...location,
    capacity: Number(values.capacity),
    priceMinor: amountMinor,
    currency: values.currency,
    paymentMethods: amountMinor === 0 ? [] : values.paymentMethods,
  };
}
