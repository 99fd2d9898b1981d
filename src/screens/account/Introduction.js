import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { IconTile, Text } from '../../components';

// At a larger scale, a long German word no longer fits on one line.
const MAX_TITLE_SCALE = 1.4;

export function Introduction({ icon, title, lead }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={56} />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="secondaryText">{lead}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.md },
}));
