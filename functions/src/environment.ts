import { z } from 'zod';

const secretSchema = z.string().trim().min(32);

const environmentSchema = z.object({
  OPERATOR_API_URL: z.url({ protocol: /^https$/ }),
  OPERATOR_API_TOKEN: z.string().trim().min(1),
  OPERATOR_WEBHOOK_TOKEN: secretSchema,
  HASH_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  TRACKER_OFFLINE_MINUTES: z.coerce.number().int().positive(),
});

/** Validates the production settings. The error names the variables and never their values. */
export function parseEnvironment(
  variables: unknown,
): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(
      `invalid server configuration:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
