import { SCHEMA_VERSION } from '../storage/documents.js';
import { hashPassword } from './passwords.js';
import { createRecoveryCodes, findTotpStep, hashRecoveryCode } from './secondFactor.js';

const getReference = ({ firestore }, memberId) => firestore.collection('credentials').doc(memberId);

function updateCredentials(context, memberId, changes) {
  const credentials = { schemaVersion: SCHEMA_VERSION, ...changes };
  return getReference(context, memberId).set(credentials, { merge: true });
}

/** Returns `{ passwordHash?, totpSecret?, lastTotpStep?, recoveryCodeHashes? }`. */
export async function getCredentials(context, memberId) {
  return (await getReference(context, memberId).get()).data() ?? {};
}

export async function setPassword(context, memberId, password) {
  await updateCredentials(context, memberId, { passwordHash: await hashPassword(password) });
}

/** Replaces the member's second factor and returns new recovery codes, which are stored hashed. */
export async function setSecondFactor(context, memberId, { totpSecret, lastTotpStep }) {
  const recoveryCodes = createRecoveryCodes();
  const recoveryCodeHashes = recoveryCodes.map(hashRecoveryCode);
  await updateCredentials(context, memberId, { totpSecret, lastTotpStep, recoveryCodeHashes });
  return recoveryCodes;
}

/** Returns whether `code` is an unused TOTP or recovery code of the member, and marks it used. */
export function consumeSecondFactorCode(context, memberId, code) {
  const reference = getReference(context, memberId);
  return context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const { totpSecret, lastTotpStep, recoveryCodeHashes } = snapshot.data();

    const totpStep = findTotpStep(totpSecret, code, context.getNow());
    if (totpStep !== null && totpStep > lastTotpStep) {
      transaction.update(reference, { lastTotpStep: totpStep });
      return true;
    }
    const codeHash = hashRecoveryCode(code);
    if (recoveryCodeHashes.includes(codeHash)) {
      const unusedHashes = recoveryCodeHashes.filter(hash => hash !== codeHash);
      transaction.update(reference, { recoveryCodeHashes: unusedHashes });
      return true;
    }
    return false;
  });
}
