/** The checkboxes of preview.html. */
type PreviewSetting = 'offline' | 'locationDenied';

export function isSettingEnabled(setting: PreviewSetting): boolean {
  return localStorage.getItem(`preview.${setting}`) === 'true';
}
