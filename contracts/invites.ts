import { z } from 'zod';
import type { Country } from './countries';
import { createCodeSchema, emailSchema, idSchema } from './fields';
import { normalizeMobileNumber } from './phone';

export const INVITE_CODE_LENGTH = 10;
/** Applies to a user's contacts and to a site's guests, pending ones included. */
export const MAX_INVITEE_COUNT = 20;

export const inviteeSchema = z.string().trim().min(1).max(254);
export const inviteCodeSchema = createCodeSchema(
  /^[A-Z\d]{10}$/,
  '10 letters or digits',
);

export const acceptInviteSchema = z
  .object({ inviteId: idSchema.nullish(), code: inviteCodeSchema.nullish() })
  .refine(input => input.inviteId || input.code, {
    path: ['inviteId'],
    error: 'expected inviteId or code',
  });

export const declineInviteSchema = z.object({ inviteId: idSchema });

export type InviteKind = 'contact' | 'guest';

/** The fields that a Contact and a SiteGuest have in common. */
export interface InviteFields {
  ownerId: string;
  ownerName: string;
  ownerEmail: string;
  /** A normalized e-mail address or an E.164 phone number. */
  invitee: string;
  /** Set on acceptance. */
  inviteeName: string | null;
  createdAt: Date;
  codeExpiresAt: Date;
}

export interface CreatedInvite {
  inviteId: string;
  code: string;
}

export interface AcceptedInvite {
  kind: InviteKind;
  ownerId: string;
  ownerName: string;
  ownerEmail: string;
}

export function isEmailInvitee(invitee: string): boolean {
  return invitee.includes('@');
}

/** Returns null if `text` is neither an e-mail address nor a mobile number. */
export function normalizeInvitee(
  text: string,
  defaultCountry: Country,
): string | null {
  return isEmailInvitee(text)
    ? (emailSchema.safeParse(text).data ?? null)
    : normalizeMobileNumber(text, defaultCountry);
}

/** A phone invite expires with its code. An e-mail invite can be accepted without one. */
export function isInviteExpired(
  invite: { status: string; invitee: string; codeExpiresAt: Date | number },
  now: Date | number,
): boolean {
  return (
    invite.status === 'pending' &&
    !isEmailInvitee(invite.invitee) &&
    invite.codeExpiresAt <= now
  );
}
