import { z } from 'zod';

export const GUEST_ID_PREFIX = 'guest-';
export const MAX_GUEST_NAME_LENGTH = 60;

export const guestNameSchema = z
  .string()
  .overwrite(name => name.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(MAX_GUEST_NAME_LENGTH);

export function isGuestId(participantId) {
  return participantId.startsWith(GUEST_ID_PREFIX);
}
