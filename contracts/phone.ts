import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Country } from './countries';

/** Returns the mobile number in E.164 form, or null if `text` is not a valid number. */
export function normalizeMobileNumber(
  text: string,
  defaultCountry: Country,
): string | null {
  const parsed = parsePhoneNumberFromString(text, defaultCountry);
  if (!parsed?.isValid()) {
    return null;
  }
  // Argentine mobile numbers have a 9 after the country code, which is not dialed locally.
  const lacksMobilePrefix =
    parsed.country === 'AR' && !parsed.nationalNumber.startsWith('9');
  return lacksMobilePrefix ? `+549${parsed.nationalNumber}` : parsed.number;
}

/** Groups the digits of an E.164 number for display. Any other text is returned as it is. */
export function formatPhoneNumber(text: string): string {
  return (
    parsePhoneNumberFromString(text, {
      extract: false,
    })?.formatInternational() ?? text
  );
}
