import { formatNumber } from '@constata/core';
import { useCallback } from 'react';
import { useTranslation } from './useTranslation';

/**
 * Returns `getErrorText({ code, params }, { errorNamespace, fieldType })`. `fields` is the fallback
 * namespace; a key with the suffix `_<fieldType>` takes precedence.
 */
export function useErrorText() {
  const { t } = useTranslation('fields');

  return useCallback(
    ({ code, params = {} }, { errorNamespace = 'fields', fieldType } = {}) => {
      const keys = [`${errorNamespace}:errors.${code}`, `errors.${code}`, 'errors.invalidValue'];
      const limit = typeof params.limit === 'number' ? formatNumber(params.limit) : params.limit;
      return t(keys, { ...params, limit, context: fieldType });
    },
    [t],
  );
}
