import { formatAccuracy } from '@constata/core';
import { GOOD_ACCURACY_M } from '../../controllers/location/locationController';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../Badge';

export function AccuracyBadge({ accuracyM }) {
  const { t } = useTranslation('location');
  const accuracy = formatAccuracy(accuracyM);
  return accuracyM <= GOOD_ACCURACY_M ? (
    <Badge tone="success" icon="checkmark-circle" label={t('position.precise', { accuracy })} />
  ) : (
    <Badge tone="warning" icon="warning" label={t('position.approximate', { accuracy })} />
  );
}
