const PLAYER_STYLE = { position: 'absolute', width: '100%', height: '100%' };

export function BrowserVideoPlayer({ uri, onError }) {
  return <video src={uri} style={PLAYER_STYLE} controls autoPlay onError={onError} />;
}
