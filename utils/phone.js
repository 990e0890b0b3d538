import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form of a number typed nationally for country or internationally, or null. */
export function parsePhone(text, country) {
  const number = parsePhoneNumberFromString(text, country);
  return number?.isValid() ? number.number : null;
}

/** Returns phone with spaces, or unchanged when it is not an international number. */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
