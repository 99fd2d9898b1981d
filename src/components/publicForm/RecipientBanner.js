import { useInstanceName } from '../../hooks/useInstanceName';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../Banner';

/** Names the organisation and the host that will receive a public form. */
export function RecipientBanner({ instanceHost }) {
  const { t } = useTranslation('publicForm');
  const name = useInstanceName(instanceHost);
  return <Banner icon="business-outline" title={t('recipient', { name })} message={instanceHost} />;
}
