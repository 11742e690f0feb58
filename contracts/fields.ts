import { z } from 'zod';

/** Firestore reserves IDs of the form `__name__`. */
export const idSchema = z
  .string()
  .regex(
    /^(?!__.*__$)[\w-]{1,64}$/,
    'expected 1-64 letters, digits, "-" or "_"',
  );

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Parses an ISO 8601 time with an offset (`Z`, `-03:00` or `-0300`), within the range that Firestore stores. */
export const timeSchema = z
  .string()
  .overwrite(text => text.trim().replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'expected an ISO 8601 time with an offset',
    }),
  )
  .transform(text => new Date(text))
  .pipe(z.date().min(new Date('0001-01-02')).max(new Date('9999-01-01')));

/** A single line of user text, with whitespace and control characters collapsed. */
export function createLabelSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(1)
    .max(maxLength);
}

/** Uppercases a typed code and removes the spaces, dots and dashes that group it. */
function normalizeCode(text: string): string {
  return text.replace(/[\s.·\u2010-\u2015-]/g, '').toUpperCase();
}

export function createCodeSchema(pattern: RegExp, expectedFormat: string) {
  return z
    .string()
    .overwrite(normalizeCode)
    .regex(pattern, `expected ${expectedFormat}`);
}
