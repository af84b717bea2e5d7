// Cached, because creating an Intl formatter is slow on Hermes.
let resolvedOptions = new Intl.DateTimeFormat().resolvedOptions();

export function refreshDeviceLocale(): void {
  resolvedOptions = new Intl.DateTimeFormat().resolvedOptions();
}

export function getDeviceLocale(): string {
  return resolvedOptions.locale;
}

export function getDeviceTimeZone(): string {
  return resolvedOptions.timeZone;
}
