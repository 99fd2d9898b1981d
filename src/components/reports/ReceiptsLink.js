import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { selectReceipts } from '../../store/receiptsSlice';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

/** Leads to the copies of public forms and joined sessions, if there are any. */
export function ReceiptsLink() {
  const { t } = useTranslation('sent');
  const navigation = useNavigation();
  const count = useSelector(selectReceipts).length;
  if (count === 0) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <ListRow
        icon="documents-outline"
        title={t('receipts.title')}
        subtitle={t('receipts.count', { count })}
        onPress={() => navigation.navigate('Receipts')}
      />
    </Card>
  );
}
