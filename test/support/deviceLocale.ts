import { refreshDeviceLocale } from '../../src/utils/deviceLocale';

export function setDeviceLocale({ locale = 'en-GB', timeZone = 'Europe/Lisbon' } = {}) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale, timeZone });
  refreshDeviceLocale();
}
