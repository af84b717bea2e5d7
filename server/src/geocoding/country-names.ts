/** Names that people type and that `Intl` does not have. */
const ALIASES_BY_COUNTRY_CODE: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

interface CountryNames {
  englishName: string;
  /** The English name, the name in the country's main language, and aliases. */
  allNames: string[];
}

/** Constructing `Intl.DisplayNames` for each of 200,000 towns would dominate the load time. */
const cachedNamesByCountryCode = new Map<string, CountryNames>();

function translateCountryCode(countryCode: string, language: string): string {
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
}

export function getCountryNames(countryCode: string): CountryNames {
  const cachedNames = cachedNamesByCountryCode.get(countryCode);
  if (cachedNames) return cachedNames;

  const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
  const englishName = translateCountryCode(countryCode, 'en');
  const localName = translateCountryCode(countryCode, language);
  const aliases = ALIASES_BY_COUNTRY_CODE[countryCode] ?? [];
  const names = { englishName, allNames: [englishName, localName, ...aliases] };
  cachedNamesByCountryCode.set(countryCode, names);
  return names;
}
