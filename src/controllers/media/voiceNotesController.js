import { LIMITS, WAVEFORM_BAR_COUNT, buildWaveform, convertDecibelsToLevel } from '@constata/core';
import pLimit from 'p-limit';

// The recorder runs on for a moment after it is told to stop.
const STOP_MARGIN_MS = 400;

/** Records and plays voice notes, one at a time: starting either stops the current one. */
export function createVoiceNotesController({ audioRecorder, audioPlayer, appState }) {
  const runSerially = pLimit(1);
  let stopCurrentTask = null;
  let currentPlayback = null;

  /**
   * Runs `task({ stop, stopped })`. `stopped` resolves when `signal` aborts, another task starts or
   * the app leaves the foreground, where neither platform lets it use the microphone.
   */
  function runAudioTask(signal, task) {
    stopCurrentTask?.();
    const stopped = new Promise(resolve => {
      stopCurrentTask = resolve;
    });
    const stop = stopCurrentTask;
    signal.addEventListener('abort', stop);
    const unsubscribe = appState.subscribe(isActive => !isActive && stop());
    return runSerially(task, { stop, stopped }).finally(unsubscribe);
  }

  /** Calls `onProgress({ durationMs, recentLevels })` and resolves to the capture once stopped. */
  function recordNote({ signal, onProgress }) {
    return runAudioTask(signal, async ({ stop, stopped }) => {
      const levels = [];
      let durationMs = 0;
      const recording = await audioRecorder.startRecording(progress => {
        durationMs = Math.min(progress.durationMs, LIMITS.voiceDurationMs);
        levels.push(convertDecibelsToLevel(progress.decibels));
        onProgress({ durationMs, recentLevels: levels.slice(-WAVEFORM_BAR_COUNT) });
        if (durationMs >= LIMITS.voiceDurationMs - STOP_MARGIN_MS) {
          stop();
        }
      });
      await stopped;
      return { ...(await recording.stop()), durationMs, waveform: buildWaveform(levels) };
    });
  }

  /** Plays from `positionMs` and resolves once stopped. At the end `onProgress` receives 0. */
  async function playNote(uri, { positionMs, signal, onProgress }) {
    if (signal.aborted) {
      return;
    }
    await runAudioTask(signal, async ({ stop, stopped }) => {
      function onEnd() {
        onProgress(0);
        stop();
      }
      const playback = await audioPlayer.startPlayback(uri, { onProgress, onEnd });
      try {
        currentPlayback = playback;
        await playback.seek(positionMs);
        await stopped;
      } finally {
        currentPlayback = null;
        await playback.stop();
      }
    });
  }

  async function seekPlayback(positionMs) {
    await currentPlayback?.seek(positionMs);
  }

  return { recordNote, playNote, seekPlayback, stopAudio: () => stopCurrentTask?.() };
}
