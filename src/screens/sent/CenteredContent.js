import { StyleSheet, View } from 'react-native';

/** Centres `children` in the height that a Screen has left. */
export function CenteredContent({ children }) {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
