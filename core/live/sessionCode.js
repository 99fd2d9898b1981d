import { parseLink } from '../links/index.js';

/** Leaves out 0, O, 1, I and L, which are easily confused. */
const SESSION_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const SESSION_CODE_LENGTH = 6;

const SESSION_CODE_PATTERN = new RegExp(`^[${SESSION_CODE_ALPHABET}]{${SESSION_CODE_LENGTH}}$`);

/** `getRandomInteger(max)` returns a uniform integer below `max` from a secure source. */
export function generateSessionCode(getRandomInteger) {
  return Array.from(
    { length: SESSION_CODE_LENGTH },
    () => SESSION_CODE_ALPHABET[getRandomInteger(SESSION_CODE_ALPHABET.length)],
  ).join('');
}

/** Converts `text` to upper case and removes everything but letters and digits. */
export function normalizeSessionCode(text) {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function isSessionCode(code) {
  return SESSION_CODE_PATTERN.test(code);
}

/** Splits `code` into two groups for reading aloud: `K7M 4QX`. */
export function formatSessionCode(code) {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** Reads `{ code, instanceHost? }` from a typed code or from text that contains a join link. */
export function parseSessionCodeInput(text) {
  const target = parseLink(text.match(/(https?|constata):\/\/\S+/i)?.[0] ?? '');
  const { code = text, instanceHost } = target?.type === 'session' ? target : {};
  return { code: normalizeSessionCode(code).slice(0, SESSION_CODE_LENGTH), instanceHost };
}
