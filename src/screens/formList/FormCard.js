import { useNavigation } from '@react-navigation/native';
import { Card, ListRow, showToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDay } from '../../i18n/timeFormats';

/** Starts a new draft of `form`. */
export function FormCard({ principal, form, title }) {
  const { t } = useTranslation('formList');
  const navigation = useNavigation();
  const { adapters, drafts } = useServices();
  const icon = form.isPublic ? 'globe-outline' : 'document-text-outline';
  const date = formatDay(form.updatedAt);

  async function startDraft() {
    try {
      const draft = await drafts.createDraft({
        principal,
        formId: form.id,
        formVersion: form.version,
      });
      // After a double tap, the first draft is open already.
      if (navigation.isFocused()) {
        navigation.navigate('FormFill', { draftId: draft.id });
      }
    } catch (error) {
      adapters.logger.logError(error);
      showToast({ tone: 'error', message: t('form.openFailed') });
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={icon}
        iconSize={48}
        title={title}
        subtitle={form.isPublic ? t('form.publicUpdated', { date }) : t('form.updated', { date })}
        onPress={startDraft}
      />
    </Card>
  );
}
