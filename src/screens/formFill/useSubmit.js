import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useLiveSubmitConfirmation } from '../../components/live';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { useStorageErrorHandler } from './useStorageErrorHandler';
import { useValidation } from './useValidation';

/** Validates and queues the draft. `showField(fieldPath)` is called with the first error. */
export function useSubmit(showField) {
  const navigation = useNavigation();
  const { media, submissions } = useServices();
  const handleStorageError = useStorageErrorHandler();
  const { draftId } = useDraftEditor();
  const { closeRow, isRowOpen } = useContext(TableRowsContext);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { errorPaths, validateDraft } = useValidation();
  const confirmLiveSubmit = useLiveSubmitConfirmation(draftId);

  async function validateAndQueue() {
    await media.waitForCaptures(draftId);
    const [firstErrorPath] = await validateDraft();
    // The user may have left the form or opened a row while a photo was still being processed.
    if (!navigation.isFocused() || isRowOpen()) {
      return;
    }
    if (firstErrorPath) {
      showField(firstErrorPath);
    } else if (await confirmLiveSubmit()) {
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
