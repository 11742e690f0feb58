import { isValidPhoneNumber } from 'libphonenumber-js/min';
import { z } from 'zod';

const requiredSchema = z.string().trim().min(1);

const debugSchema = z.object({
  FIREBASE_PROJECT_ID: requiredSchema,
  FIREBASE_API_KEY: requiredSchema,
  FIREBASE_EMULATOR_HOST: z.string().trim().default(''),
  MAPBOX_ACCESS_TOKEN: z.string().trim().default(''),
  OPERATIONS_PHONE_AR: requiredSchema,
  OPERATIONS_PHONE_CL: requiredSchema,
  OPERATIONS_PHONE_UY: requiredSchema,
  SUPPORT_EMAIL: requiredSchema.pipe(z.email()),
});

const phoneSchema = requiredSchema.refine(
  text => isValidPhoneNumber(text),
  'expected a valid number in international format',
);

const releaseSchema = debugSchema.extend({
  FIREBASE_EMULATOR_HOST: z
    .string()
    .trim()
    .max(0, 'expected no value in a release')
    .default(''),
  MAPBOX_ACCESS_TOKEN: requiredSchema.startsWith('pk.'),
  OPERATIONS_PHONE_AR: phoneSchema,
  OPERATIONS_PHONE_CL: phoneSchema,
  OPERATIONS_PHONE_UY: phoneSchema,
});

/** Validates the variables of the `.env` file, and throws an error that names each invalid one. */
export function parseBuildConfig(
  variables: unknown,
  buildType: 'debug' | 'release',
) {
  const result = (
    buildType === 'release' ? releaseSchema : debugSchema
  ).safeParse(variables);
  if (!result.success) {
    throw new Error(
      `invalid ${buildType} configuration; see .env.example:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
