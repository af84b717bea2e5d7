/** The checkboxes of preview.html. */
type PreviewSetting = 'offline' | 'locationDenied' | 'calendarDenied';

export function isSettingEnabled(setting: PreviewSetting): boolean {
  return localStorage.getItem(`preview.${setting}`) === 'true';
}
