import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';

/** Runs a RecorderSheet. `recordNotes()` resolves to one capture, or to none if it is discarded. */
export function useRecorder() {
  const { voiceNotes } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [progress, setProgress] = useState({});
  const abortControllerRef = useRef(null);
  const isDiscardedRef = useRef(false);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function recordNotes() {
    Keyboard.dismiss();
    abortControllerRef.current = new AbortController();
    isDiscardedRef.current = false;
    setProgress({});
    setIsOpen(true);
    try {
      const { signal } = abortControllerRef.current;
      const capture = await voiceNotes.recordNote({ signal, onProgress: setProgress });
      return isDiscardedRef.current ? [] : [capture];
    } finally {
      setIsOpen(false);
    }
  }

  function discardNote() {
    isDiscardedRef.current = true;
    setIsOpen(false);
  }

  // The recording stops once the sheet has gone: its edit may ask for confirmation, and iOS
  // presents one modal at a time.
  const sheetProps = {
    isOpen,
    progress,
    onSave: () => setIsOpen(false),
    onDiscard: discardNote,
    onHidden: () => abortControllerRef.current.abort(),
  };
  return { recordNotes, sheetProps };
}
