import { calculateContentHash, getNextSortIndex, joinFieldPath } from '@constata/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraftProperty } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useServices } from '../../hooks/useServices';
import { selectLiveSession } from '../../store/liveSessionsSlice';

/** Signs the field at `fieldPath`, in place of the signature `replacedId` if given. */
export function useSigning({ fieldPath, replacedId }) {
  const { media } = useServices();
  const { draftId, principal, form, getValue, getValues } = useDraftEditor();
  const applyEdits = useApplyEdits();
  const replacedPath = replacedId && joinFieldPath(fieldPath, replacedId);

  // The signature covers the answers as they were when the pad opened or the review closed.
  const getContentHash = useCallback(
    () => calculateContentHash(form, getValues(), fieldPath),
    [form, getValues, fieldPath],
  );
  const contentHash = useEditorState(getContentHash);
  const [reviewedHash, setReviewedHash] = useState(contentHash);
  useFocusEffect(useCallback(() => setReviewedHash(getContentHash()), [getContentHash]));

  // Only a joined participant is known to sign in person: a host's phone gets handed around.
  const isJoined = useDraftProperty('mode') === 'shared';
  const participant = useSelector(state =>
    selectLiveSession(state, draftId)?.session.participants.find(
      ({ id }) => id === principal.userId,
    ),
  );
  const previousName = replacedPath && getValue(replacedPath)?.signing.signerName;

  /** Resolves to whether the PNG `capture` was added to the draft. */
  async function saveSignature(capture, signerName) {
    const signing = {
      signerId: principal.userId ?? principal.type,
      signerName,
      signedAt: new Date().toISOString(),
      contentHash: reviewedHash,
    };
    const attachment = await media.importCapture(draftId, 'signature', { ...capture, signing });
    const addition = {
      fieldPath: joinFieldPath(fieldPath, uuid.v4()),
      value: { ...attachment, sortIndex: getNextSortIndex(getValue(fieldPath)) },
    };
    return applyEdits(
      replacedPath ? [{ fieldPath: replacedPath, value: null }, addition] : [addition],
    );
  }

  return {
    defaultName: previousName || (isJoined && participant?.displayName) || '',
    hasUnreviewedChanges: contentHash !== reviewedHash,
    saveSignature,
  };
}
