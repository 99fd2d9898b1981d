import { StyleSheet } from 'react-native';
import { Video } from 'react-native-video';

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
