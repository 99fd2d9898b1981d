export const GUEST_ID_PREFIX = 'guest-';
export const MAX_GUEST_NAME_LENGTH = 60;

export function isGuestId(participantId) {
  return participantId.startsWith(GUEST_ID_PREFIX);
}
