import { z } from 'zod';
import { idSchema } from './fields';
import { inviteeSchema, type InviteFields } from './invites';

export const inviteContactSchema = z.object({
  invitee: inviteeSchema,
  canSeeLocation: z.boolean(),
});
export const removeContactSchema = z.object({ contactId: idSchema });
export const updateContactSchema = z.object({
  contactId: idSchema,
  canSeeLocation: z.boolean(),
});

/** One-directional: `contactUserId` receives the alerts of `ownerId`. */
export interface ContactDocument extends InviteFields {
  contactUserId: string | null;
  contactPhone: string | null;
  status: 'pending' | 'authorized' | 'removed';
  canSeeLocation: boolean;
}
