/** The languages that the app itself ships in, each named in its own script. */
export const UI_LANGUAGE_NAMES = { en: 'English', es: 'Español', ja: '日本語', zh: '简体中文' };

export type UiLanguage = keyof typeof UI_LANGUAGE_NAMES;

function isUiLanguage(code: string | null): code is UiLanguage {
  return code !== null && code in UI_LANGUAGE_NAMES;
}

export function selectUiLanguage(deviceLanguageCodes: (string | null)[]): UiLanguage {
  return deviceLanguageCodes.find(isUiLanguage) ?? 'en';
}
