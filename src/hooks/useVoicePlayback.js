import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from './useServices';

/** `status` is 'paused', 'loading', 'playing' or 'failed'. Leaving the screen pauses the note. */
export function useVoicePlayback(scope, attachment) {
  const { media, voiceNotes, adapters } = useServices();
  const [status, setStatus] = useState('paused');
  const [positionMs, setPositionMs] = useState(0);
  const abortControllerRef = useRef(null);

  const pausePlayback = useCallback(() => abortControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

  async function startPlayback() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      setStatus('loading');
      const uri = await media.loadUri(scope, attachment);
      setStatus('playing');
      await voiceNotes.playNote(uri, { positionMs, signal, onProgress: setPositionMs });
      setStatus('paused');
    } catch (error) {
      adapters.logger.logError(error);
      setStatus('failed');
    }
  }

  function seekPlayback(targetMs) {
    const clampedMs = Math.min(Math.max(0, targetMs), attachment.durationMs);
    setPositionMs(clampedMs);
    if (status === 'playing') {
      voiceNotes.seekPlayback(clampedMs).catch(adapters.logger.logError);
    }
  }

  return { status, positionMs, startPlayback, pausePlayback, seekPlayback };
}
