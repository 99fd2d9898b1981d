import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../Card';
import { Text } from '../Text';

/** Shows the result of `describeEdit`, above `children`. */
export function EditSummary({ description: { label, text, isRemoval }, children }) {
  const { t } = useTranslation('live', { keyPrefix: 'edit' });
  return (
    <Card>
      <View>
        <Text variant="caption" weight="semiBold">
          {label}
        </Text>
        <Text selectable color={text ? 'text' : 'secondaryText'}>
          {text || t(isRemoval ? 'removed' : 'added')}
        </Text>
      </View>
      {children}
    </Card>
  );
}
