import { randomInt } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { calculateSha256 } from '../storage/hashing.js';

const RECOVERY_CODE_COUNT = 8;
const RECOVERY_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
// 80 bits, which makes a fast hash sufficient.
const RECOVERY_CODE_LENGTH = 16;

const normalizeCode = code => code.replace(/[\s-]/g, '').toUpperCase();

export const createTotpSecret = () => new Secret().base32;

/** Returns the `otpauth://` URI that an authenticator app imports. */
export function getTotpUri({ totpSecret, instanceName, email }) {
  // A colon separates the issuer from the label in the URI.
  const issuer = instanceName.replaceAll(':', ' ');
  return new TOTP({ secret: totpSecret, issuer, label: email }).toString();
}

/** Returns the 30 s time step whose code is `code`, at most one step from `now`, or null. */
export function findTotpStep(totpSecret, code, now) {
  const token = normalizeCode(code);
  if (!/^\d{6}$/.test(token)) {
    return null;
  }
  const totp = new TOTP({ secret: totpSecret });
  const timestamp = now.getTime();
  const stepDelta = totp.validate({ token, timestamp, window: 1 });
  return stepDelta === null ? null : totp.counter({ timestamp }) + stepDelta;
}

/** Splits `text` into groups of four characters, for reading and typing. */
export const groupCharacters = (text, separator) => text.match(/.{1,4}/g).join(separator);

function createRecoveryCode() {
  const characters = Array.from(
    { length: RECOVERY_CODE_LENGTH },
    () => RECOVERY_CODE_ALPHABET[randomInt(RECOVERY_CODE_ALPHABET.length)],
  );
  return groupCharacters(characters.join(''), '-');
}

export function createRecoveryCodes() {
  return Array.from({ length: RECOVERY_CODE_COUNT }, createRecoveryCode);
}

export const hashRecoveryCode = code => calculateSha256(normalizeCode(code));
