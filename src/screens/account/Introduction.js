import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { IconTile, Text } from '../../components';

export function Introduction({ icon, title, lead }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={56} />
      <Text role="heading" aria-level={2} variant="title" style={styles.title}>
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
