const PLAYER_STYLE = { position: 'absolute', width: '100%', height: '100%' };

export function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new Error(`Cannot decode the video at "${uri}"`));
    video.preload = 'auto';
    video.src = uri;
  });
}

export async function createVideoThumbnail(uri) {
  const video = await loadVideo(uri);
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export function VideoPlayer({ uri, onError }) {
  return <video src={uri} style={PLAYER_STYLE} controls autoPlay onError={onError} />;
}
