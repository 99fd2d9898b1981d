import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../components';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { formatDateTime } from '../../i18n/timeFormats';

export function ResponseCard({ summary }) {
  const navigation = useNavigation();
  const formTitle = useLocalizeText()(summary.formTitle);
  const submissionTime = formatDateTime(summary.submittedAt);
  return (
    <Card testID="response-card" isPadded={false}>
      <ListRow
        icon="checkmark-done-outline"
        tone="success"
        title={summary.title || formTitle}
        subtitle={summary.title ? `${formTitle} · ${submissionTime}` : submissionTime}
        onPress={() => navigation.navigate('SentResponse', { summary })}
      />
    </Card>
  );
}
