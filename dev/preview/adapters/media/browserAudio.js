const METERING_INTERVAL_MS = 100;
const MIME = 'audio/mp4';

function measureDecibels(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

export function createBrowserAudioRecorder() {
  return {
    async startRecording(onProgress) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const audioContext = new AudioContext();
      const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const recorder = new MediaRecorder(stream, { mimeType: MIME });
      recorder.start();

      const startedAtMs = Date.now();
      const intervalId = setInterval(() => {
        onProgress({ durationMs: Date.now() - startedAtMs, decibels: measureDecibels(analyser) });
      }, METERING_INTERVAL_MS);

      return {
        async stop() {
          clearInterval(intervalId);
          const { data } = await new Promise(resolve => {
            recorder.ondataavailable = resolve;
            recorder.stop();
          });
          stream.getTracks().forEach(track => track.stop());
          await audioContext.close();
          return { uri: URL.createObjectURL(data), mime: MIME };
        },
      };
    },
  };
}

export function createBrowserAudioPlayer() {
  return {
    async startPlayback(uri, { onProgress, onEnd }) {
      const audio = new Audio(uri);
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      audio.onended = () => onEnd();
      await audio.play();

      return {
        async seek(positionMs) {
          audio.currentTime = positionMs / 1000;
        },
        async stop() {
          audio.ontimeupdate = null;
          audio.pause();
        },
      };
    },
  };
}
