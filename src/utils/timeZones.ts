import { rawTimeZones } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';
import { getDeviceTimeZone } from './deviceLocale';
import { joinDetails } from './textFormat';

const FALLBACK_CURRENCY = 'EUR';
const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;

export const TIME_ZONE_OPTIONS = rawTimeZones
  .map(({ name, countryName, mainCities }) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    description: joinDetails(countryName, mainCities.join(', ')),
  }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

/** The ISO 3166 code of the country that the device's time zone belongs to. */
export function getDeviceCountry(): string | undefined {
  const timeZone = getDeviceTimeZone();
  const zone =
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone));
  return zone?.countryCode;
}

export function getDeviceCurrency(): string {
  return CURRENCY_BY_COUNTRY[getDeviceCountry() ?? ''] ?? FALLBACK_CURRENCY;
}
