import {
  createAttachmentEdit,
  getMaxItemCount,
  getNextSortIndex,
  joinFieldPath,
} from '@constata/core';
import { useState } from 'react';
import Toast from 'react-native-toast-message';
import uuid from 'react-native-uuid';
import { showToast } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { getLimitParams } from './getLimitParams';

/** Adds attachments to, and removes them from, the field that the Editor props describe. */
export function useAttachmentActions({ field, fieldPath, onEdits, onFocus, onBlur }) {
  const { t } = useTranslation('media');
  const { media, adapters } = useServices();
  const editor = useDraftEditor();
  const [isAdding, setIsAdding] = useState(false);

  function showError(code) {
    const params = { ...getLimitParams(field.type), limit: getMaxItemCount(field) };
    showToast({ tone: 'warning', message: t([`errors.${code}`, 'errors.captureFailed'], params) });
  }

  function reportError(error, code = error.code) {
    adapters.logger.logError(error);
    showError(code);
  }

  /** Resolves to whether further captures can be added. */
  async function addCapture(capture) {
    const getAttachments = () => editor.getValue(fieldPath) ?? [];
    if (getAttachments().length >= getMaxItemCount(field)) {
      showError('fieldFull');
      return false;
    }
    try {
      const attachment = await media.importCapture(editor.draftId, field.type, capture);
      const value = { ...attachment, sortIndex: getNextSortIndex(getAttachments()) };
      return await onEdits([{ fieldPath: joinFieldPath(fieldPath, uuid.v4()), value }]);
    } catch (error) {
      reportError(error);
      return true;
    }
  }

  /** Attaches the files that `captureFiles()` resolves to. `failureCode` names its failure. */
  async function addCaptures(captureFiles, failureCode) {
    async function captureAndAttach() {
      for (const capture of await captureFiles()) {
        if (!(await addCapture(capture))) {
          break;
        }
      }
    }

    setIsAdding(true);
    onFocus();
    await media
      .trackCapture(editor.draftId, captureAndAttach)
      .catch(error => reportError(error, failureCode));
    onBlur();
    setIsAdding(false);
  }

  async function removeAttachment(attachment) {
    const attachmentPath = joinFieldPath(fieldPath, attachment.id);
    const undoEdit = createAttachmentEdit(attachmentPath, attachment);
    if (await onEdits([{ fieldPath: attachmentPath, value: null }])) {
      const action = { label: t('common:undo'), onPress: () => onEdits([undoEdit]) };
      showToast({ message: t(`${field.type}.removed`), tone: 'neutral', action });
      editor.onClosed(Toast.hide);
    }
  }

  return { isAdding, addCaptures, removeAttachment };
}
