import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

export function SentLink() {
  const { t } = useTranslation('sent');
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      isCompact
      icon="paper-plane-outline"
      label={t('title')}
      onPress={() => navigation.navigate('Sent')}
    />
  );
}
