import { StyleSheet } from 'react-native';
import { Video, ViewType } from 'react-native-video';

/** Plays `uri` with the platform's controls, filling its parent. */
export function VideoPlayer({ uri, onError }) {
  return (
    <Video
      source={{ uri }}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      controls
      onError={onError}
    />
  );
}

/** Shows the first frame of `uri`, filling its parent, without taking the audio focus. */
export function VideoFrame({ uri }) {
  return (
    <Video
      source={{ uri }}
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      viewType={ViewType.TEXTURE}
      disableFocus
      paused
      muted
    />
  );
}
