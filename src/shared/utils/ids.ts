import { customAlphabet } from 'nanoid/non-secure';

/** These IDs make retries idempotent and are not secrets. Hermes has no `crypto.getRandomValues`. */
export const generateId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  24,
);
