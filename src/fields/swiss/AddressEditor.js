import { formatCityLine, formatStreetLine } from '@constata/core';
import { useTranslation } from '../../hooks/useTranslation';
import { LookupEditor } from './LookupEditor';

export function AddressEditor(props) {
  const { t } = useTranslation('swiss');

  function describeAddress(address) {
    return {
      title: formatStreetLine(address),
      subtitle: formatCityLine(address),
      badge: address.canton,
      // The house number comes last, where the cursor is.
      editText: `${formatCityLine(address)}, ${address.street} ${address.houseNumber}`,
      editLabel: address.houseNumber === '' ? t('addresses.addHouseNumber') : undefined,
    };
  }

  return <LookupEditor directory="addresses" describeRecord={describeAddress} {...props} />;
}
