import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

/**
 * `attempt` describes the sign-in in progress: `{ method: 'browser' }`,
 * `{ method: 'demo', memberId }` or null. After a success the navigator replaces the screen.
 */
export function useSignIn({ instance, onCancel }) {
  const { i18n } = useTranslation();
  const { account } = useServices();
  const [attempt, setAttempt] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  async function runAttempt(nextAttempt, signIn) {
    setAttempt(nextAttempt);
    setErrorCode(null);
    try {
      await signIn();
    } catch (error) {
      setErrorCode(error.code ?? 'unknown');
    } finally {
      setAttempt(null);
    }
  }

  function signInWithBrowser() {
    return runAttempt({ method: 'browser' }, async () => {
      const { isCancelled } = await account.signInWithBrowser(instance, i18n.language);
      if (isCancelled) {
        onCancel();
      }
    });
  }

  function signInWithDemoAccount(memberId) {
    return runAttempt({ method: 'demo', memberId }, () =>
      account.signInWithDemoAccount(instance, memberId),
    );
  }

  return { attempt, errorCode, signInWithBrowser, signInWithDemoAccount };
}
