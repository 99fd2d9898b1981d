import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
