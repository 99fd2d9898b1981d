import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
