/** Where an account with the full Stripe Dashboard can be opened. Stripe can still refuse one. */
const COUNTRY_CODES =
  `AE AT AU BE BG BR CA CH CY CZ DE DK EE ES FI FR GB GI GR HK HR HU IE IT JP LI LT LU LV MT MX MY
   NL NO NZ PL PT RO SE SG SI SK TH US`.split(/\s+/);

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export const STRIPE_COUNTRIES = COUNTRY_CODES.map((code) => ({
  code,
  name: countryNames.of(code) ?? code,
})).sort((first, second) => first.name.localeCompare(second.name, 'en'));
