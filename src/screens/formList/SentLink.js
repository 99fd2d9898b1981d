import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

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
