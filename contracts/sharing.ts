import { z } from 'zod';
import { idSchema, timeSchema } from './fields';
import type { Coordinates } from './geo';
import { MAX_INVITEE_COUNT } from './invites';

export const MIN_ESCORT_MINUTES = 5;
export const MAX_ESCORT_MINUTES = 240;

export const startTrackingSchema = z.object({
  sessionId: idSchema,
  durationMinutes: z.int().min(15).max(120).nullable(),
});

export const startEscortSchema = z.object({
  sessionId: idSchema,
  durationMinutes: z.int().min(MIN_ESCORT_MINUTES).max(MAX_ESCORT_MINUTES),
  shareLocation: z.boolean(),
  contactIds: z.array(idSchema).min(1).max(MAX_INVITEE_COUNT),
});

export const extendEscortSchema = z.object({
  sessionId: idSchema,
  endsAt: timeSchema,
});

const endReasonSchema = z.enum(['arrived', 'cancelled']);
export type EndReason = z.infer<typeof endReasonSchema>;

export const endShareSessionSchema = z.object({
  sessionId: idSchema,
  endReason: endReasonSchema,
});

export interface ShareSessionDocument {
  userId: string;
  userName: string;
  userPhone: string | null;
  kind: 'tracking' | 'escort';
  startAt: Date;
  endsAt: Date | null;
  shareLocation: boolean;
  status: 'active' | 'ended' | 'expired';
  /** Contact IDs. */
  audience: string[];
  /** User IDs that may read the session. */
  recipientIds: string[];
  /** User IDs that may read its live point. */
  viewerIds: string[];
  /** Null while active, and while an expired escort awaits the user's answer. */
  closedAt: Date | null;
}

/** A phone's position: a live point, or the position of an alert. */
export interface PhonePosition extends Coordinates {
  accuracyM: number;
  ts: Date;
}
