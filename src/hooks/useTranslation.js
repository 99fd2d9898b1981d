import { useContext, useMemo } from 'react';
import { I18nContext } from 'react-i18next';

/**
 * Returns `{ t, i18n }`. react-i18next's hook of this name copies and subscribes to the instance in
 * every component that mounts. Neither is needed, because each language has its own instance.
 */
export function useTranslation(namespace, { keyPrefix } = {}) {
  const { i18n } = useContext(I18nContext);
  const t = useMemo(() => i18n.getFixedT(null, namespace, keyPrefix), [i18n, namespace, keyPrefix]);
  return { t, i18n };
}
