import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { IconTile } from './IconTile';
import { Text } from './Text';

// At a larger scale, a long German word no longer fits on one line.
const MAX_TITLE_SCALE = 1.4;
// On a lower screen, the icon would push the inputs out of view.
const MIN_HEIGHT_FOR_ICON = 640;

export function Introduction({ icon, title, lead }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_HEIGHT_FOR_ICON && (
        <View style={styles.icon}>
          <IconTile icon={icon} size={56} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {title}
      </Text>
      <Text color="secondaryText">{lead}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  icon: { marginBottom: spacing.md },
}));
