import { parseInstanceAddress } from '@constata/core';
import { createUnauthenticatedClient } from '../../api/apiClients';
import { ApiError } from '../../api/ApiError';
import { fetchInstance } from '../../api/instanceApi';
import { selectIsOnline } from '../../store/connectivitySlice';

export function createInstancesController({ adapters, store, accountStorage }) {
  // `fetch` fails alike for an unknown host and without a network; connectivity tells them apart.
  async function getFailureCode(host, error) {
    if (!selectIsOnline(store.getState())) {
      return 'networkFailure';
    }
    const isServerFault = error.status === 429 || error.status >= 500;
    const isKnownHost = Boolean(await accountStorage.readInstance(host));
    return isServerFault || isKnownHost ? 'instanceUnavailable' : 'instanceNotFound';
  }

  async function refreshInstance(host) {
    const description = await fetchInstance(createUnauthenticatedClient(adapters, host)).catch(
      async error => {
        throw new ApiError(await getFailureCode(host, error), { cause: error });
      },
    );
    const instance = { ...description, host };
    await accountStorage.writeInstance(instance);
    return instance;
  }

  return {
    refreshInstance,

    /**
     * Resolves to the instance at `addressText`, or rejects with the ApiError `invalidAddress`,
     * `instanceNotFound`, `instanceUnavailable` or `networkFailure`.
     */
    async findInstance(addressText) {
      const { isValid, host } = parseInstanceAddress(addressText);
      if (!isValid) {
        throw new ApiError('invalidAddress', {
          message: `addressText "${addressText}" names no host`,
        });
      }
      return refreshInstance(host);
    },

    async getInstance(host) {
      return (await accountStorage.readInstance(host)) ?? refreshInstance(host);
    },
  };
}
