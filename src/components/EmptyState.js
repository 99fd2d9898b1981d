import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** An empty, failed or denied state. `action` holds the props of the Button for the next step. */
export function EmptyState({ icon, tone, title, hint, action, style }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <Text variant="header" isCentered>
          {title}
        </Text>
        {Boolean(hint) && (
          <Text variant="secondary" isCentered>
            {hint}
          </Text>
        )}
      </View>
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { width: '100%', maxWidth: 320, gap: 6 },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
}));
