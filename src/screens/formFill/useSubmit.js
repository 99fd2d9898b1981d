import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { showToast } from '../../components';
import { useLiveSubmitConfirmation } from '../../components/live';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { useStorageErrorHandler } from './useStorageErrorHandler';
import { useValidation } from './useValidation';

/** Validates and queues the draft. `showField(fieldPath)` is called with the first error. */
export function useSubmit(showField) {
  const { t } = useTranslation('formFill');
  const navigation = useNavigation();
  const { media, submissions } = useServices();
  const handleStorageError = useStorageErrorHandler();
  const { draftId } = useDraftEditor();
  const { closeRow, isRowOpen } = useContext(TableRowsContext);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { errorPaths, validateDraft } = useValidation();
  const confirmLiveSubmit = useLiveSubmitConfirmation(draftId);

  // The user can leave the form or open a row while Submit waits for a photo or a participant.
  function verifyFormIsShown() {
    const isShown = navigation.isFocused() && !isRowOpen();
    if (!isShown) {
      showToast({ tone: 'warning', message: t('submitAbandoned') });
    }
    return isShown;
  }

  async function validateAndQueue() {
    await media.waitForCaptures(draftId);
    const [firstErrorPath] = await validateDraft();
    if (!verifyFormIsShown()) {
      return;
    }
    if (firstErrorPath) {
      showField(firstErrorPath);
    } else if ((await confirmLiveSubmit()) && verifyFormIsShown()) {
      await submissions.submitDraft(draftId);
      navigation.replace('Confirmation', { draftId });
    }
  }

  async function submitDraft() {
    // Also dismisses the keyboard.
    closeRow();
    setIsSubmitting(true);
    await validateAndQueue().catch(handleStorageError);
    setIsSubmitting(false);
  }

  return { submitDraft, isSubmitting, errorPaths };
}
