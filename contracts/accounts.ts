import { z } from 'zod';
import type { Country } from './countries';
import { createCodeSchema, createLabelSchema, emailSchema } from './fields';
import type { NotificationPreferences } from './notifications';
import { SECOND_MS } from './time';

export const EMAIL_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export const languageSchema = z.enum(['es', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const planSchema = z.enum(['basic', 'premium']);
export const serviceKindSchema = z.enum(['auto', 'home']);
export type ServiceKind = z.infer<typeof serviceKindSchema>;
export const subscriptionStatusSchema = z.enum(['active', 'suspended']);

export const displayNameSchema = createLabelSchema(MAX_DISPLAY_NAME_LENGTH);
export const emailCodeSchema = createCodeSchema(/^\d{6}$/, '6 digits');

/** Accepts a language tag such as `es-AR` and keeps its language. */
const languageTagSchema = z
  .string()
  .overwrite(tag =>
    tag
      .trim()
      .toLowerCase()
      .replace(/[-_]\w{2,3}$/, ''),
  )
  .pipe(languageSchema);

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: languageTagSchema.nullish(),
});

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
});

/** The fields of `users/{uid}` that its owner may write. */
export interface EditableProfile {
  /** Empty until the first-run profile is saved. */
  displayName: string;
  phone: string | null;
  country: Country;
  language: Language;
  notificationPreferences: NotificationPreferences;
}

export interface UserDocument extends EditableProfile {
  email: string;
  plan: z.infer<typeof planSchema>;
  unlimitedTracking: boolean;
  createdAt: Date;
}

export interface SubscriptionDocument {
  userId: string;
  kind: ServiceKind;
  status: z.infer<typeof subscriptionStatusSchema>;
  country: Country;
}

export function isServiceOffered(kind: ServiceKind, country: Country): boolean {
  return kind === 'auto' || country === 'AR';
}

export function isSubscriptionActive(
  subscription: SubscriptionDocument | undefined,
): boolean {
  return (
    subscription?.status === 'active' &&
    isServiceOffered(subscription.kind, subscription.country)
  );
}
