/**
 * Parses a typed reading such as `49.580`, `49,580 km` or `49 580,5`; NaN if it is not one.
 * A separator before exactly three digits groups thousands, whatever the language.
 */
export function parseKilometers(text: string): number {
  const match = text
    .trim()
    .match(/^(\d{1,3}(?:[.,\s]\d{3})+|\d+)(?:[.,](\d{1,2}))?\s*(?:kms?\.?)?$/i);
  if (!match) {
    return NaN;
  }
  const [, integerPart = '', fraction = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}
