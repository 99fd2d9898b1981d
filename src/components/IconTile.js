import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'primary', size = 44 }) {
  const { colors } = useTheme().theme;
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
