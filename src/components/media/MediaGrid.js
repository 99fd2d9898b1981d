import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

/** Three columns of square MediaGridCells. */
export function MediaGrid({ children }) {
  return <View style={useStyles().grid}>{children}</View>;
}

export function MediaGridCell({ children }) {
  return <View style={useStyles().cell}>{children}</View>;
}

const useStyles = makeStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
}));
