import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';

/** Three columns of square MediaGridCells. */
export function MediaGrid({ children }) {
  return <View style={useStyles().grid}>{children}</View>;
}

export function MediaGridCell({ isFullWidth = false, children }) {
  const styles = useStyles();
  return <View style={isFullWidth ? styles.fullWidthCell : styles.cell}>{children}</View>;
}

const useStyles = makeStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  fullWidthCell: { width: '100%', height: 88, padding: spacing.xs },
}));
