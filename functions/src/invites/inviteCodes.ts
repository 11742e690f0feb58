import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '../../../contracts/invites';
import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from '../shared/hashing';

/** Omits 0, 1, I, L and O, which are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function getInviteCodeReference(
  { database, config }: Dependencies,
  code: string,
) {
  return database.inviteCodes.doc(computeKeyedHash(config.hashSecret, code));
}
