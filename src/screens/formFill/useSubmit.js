import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../components';
import { useLiveSubmitConfirmation } from '../../components/live';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { useStorageErrorHandler } from './useStorageErrorHandler';

function groupPathsByFieldId(errors) {
  const pathsByFieldId = new Map(errors.map(({ fieldId }) => [fieldId, []]));
  errors.forEach(({ fieldId, fieldPath }) => pathsByFieldId.get(fieldId).push(fieldPath));
  return pathsByFieldId;
}

/** Validates and queues the draft. `showField(fieldPath)` is called with the first error. */
export function useSubmit(showField) {
  const { t } = useTranslation('formFill');
  const navigation = useNavigation();
  const { media, submissions } = useServices();
  const handleStorageError = useStorageErrorHandler();
  const editor = useDraftEditor();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorPathsByFieldId, setErrorPathsByFieldId] = useState(() => new Map());
  const { draftId } = editor;
  const confirmLiveSubmit = useLiveSubmitConfirmation(draftId);

  async function validateAndQueue() {
    await media.waitForCaptures(draftId);
    const errors = await editor.validate();
    // The user may have left the form while a photo was still being processed.
    if (!navigation.isFocused()) {
      return;
    }
    setErrorPathsByFieldId(groupPathsByFieldId(errors));
    if (errors.length > 0) {
      showField(errors[0].fieldPath);
      showToast({ tone: 'error', message: t('errorCount', { count: errors.length }) });
    } else if (await confirmLiveSubmit()) {
      await submissions.submitDraft(draftId);
      navigation.replace('Confirmation', { draftId });
    }
  }

  async function submitDraft() {
    Keyboard.dismiss();
    setIsSubmitting(true);
    await validateAndQueue().catch(handleStorageError);
    setIsSubmitting(false);
  }

  return { submitDraft, isSubmitting, errorPathsByFieldId };
}
