import { randomInt } from 'node:crypto';

import { INVITE_CODE_LENGTH } from '@duebell/core';

/** Omits the look-alikes 0, O, 1, I and L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}
