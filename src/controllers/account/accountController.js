import { isSamePrincipal } from '@constata/core';
import pLimit from 'p-limit';
import { createUnauthenticatedClient } from '../../api/apiClients';
import { ApiError } from '../../api/ApiError';
import {
  exchangeAuthorizationCode,
  fetchDemoAccounts,
  requestDemoSignIn,
} from '../../api/signInApi';
import { selectAccount, selectMemberPrincipal, setAccount } from '../../store/accountSlice';
import { createAuthorizationRequest, readAuthorizationCode } from './authorizationRequest';

export function createAccountController({
  adapters,
  store,
  accountStorage,
  instances,
  firebaseClients,
  drafts,
  forms,
}) {
  // Sign-in, sign-out and expiry each take several writes, which must not interleave.
  const runExclusively = pLimit(1);

  const getPrincipal = () => selectMemberPrincipal(store.getState());
  const getClient = host => createUnauthenticatedClient(adapters, host);
  const isSignedIn = principal => isSamePrincipal(principal, getPrincipal());

  async function refreshConnectedInstance(host) {
    try {
      const instance = await instances.refreshInstance(host);
      const account = selectAccount(store.getState());
      if (account.instance?.host === host) {
        store.dispatch(setAccount({ ...account, instance }));
      }
    } catch (error) {
      // While the instance is unreachable, its stored description stays in use.
      if (!(error instanceof ApiError)) {
        adapters.logger.logError(error);
      }
    }
  }

  function completeSignIn(instance, { customToken, member }) {
    return runExclusively(async () => {
      await firebaseClients.signInMember({ instanceHost: instance.host, customToken });
      await accountStorage.writeAccount({ instanceHost: instance.host, member });
      store.dispatch(setAccount({ instance, member }));
    });
  }

  return {
    /** Restores the account from storage. The first request verifies its token. */
    async start() {
      const account = await accountStorage.readAccount();
      const instance = account && (await accountStorage.readInstance(account.instanceHost));
      if (instance) {
        store.dispatch(setAccount({ instance, member: account.member }));
        refreshConnectedInstance(instance.host);
      }
    },

    /** Resolves to `{ isCancelled }`, which is true if the user closed the browser. */
    async signInWithBrowser(instance, language) {
      const { url, state, codeVerifier } = createAuthorizationRequest({
        apiBaseUrl: adapters.connection.getApiBaseUrl(instance.host),
        redirectUri: adapters.authBrowser.redirectUri,
        language,
        random: adapters.random,
      });
      const redirectUrl = await adapters.authBrowser.openAuthSession(url);
      if (!redirectUrl) {
        return { isCancelled: true };
      }
      const code = readAuthorizationCode(redirectUrl, { state, instanceHost: instance.host });
      const grant = await exchangeAuthorizationCode(getClient(instance.host), {
        code,
        codeVerifier,
      });
      await completeSignIn(instance, grant);
      return { isCancelled: false };
    },

    listDemoAccounts: host => fetchDemoAccounts(getClient(host)),

    async signInWithDemoAccount(instance, memberId) {
      await completeSignIn(instance, await requestDemoSignIn(getClient(instance.host), memberId));
    },

    /** Ends the sign-in of `principal` after a refusal. Its drafts and cached forms are kept. */
    expireSignIn(principal) {
      // A queued draft is also refused while a sign-in runs, which must not end that sign-in.
      const wasSignedIn = isSignedIn(principal);
      return runExclusively(async () => {
        if (!wasSignedIn || !isSignedIn(principal)) {
          return;
        }
        store.dispatch(setAccount({ ...selectAccount(store.getState()), member: null }));
        // The cause may be a changed setting, such as a newly required second factor.
        refreshConnectedInstance(principal.instanceHost);
        await firebaseClients.signOut(principal);
        await accountStorage.writeAccount({ instanceHost: principal.instanceHost, member: null });
      });
    },

    /** Deletes the member's tokens, drafts and caches. Needs no network. */
    signOut: () =>
      runExclusively(async () => {
        const principal = getPrincipal();
        if (principal) {
          // Deleting a draft may end its live session, which needs the tokens.
          await drafts.deleteDrafts(principal);
          await firebaseClients.signOut(principal);
          await forms.clearCache(principal);
        }
        await accountStorage.removeAccount();
        store.dispatch(setAccount({ instance: null, member: null }));
      }),
  };
}
