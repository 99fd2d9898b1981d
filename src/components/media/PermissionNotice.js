import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Says that `permission` ('camera', 'microphone' or 'location') is denied, with a Settings link. */
export function PermissionNotice({ permission }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const { permissions, logger } = useServices().adapters;
  return (
    <View style={styles.notice}>
      <View role="status" aria-live="polite" style={styles.message}>
        <Icon name="lock-closed-outline" color="secondaryText" />
        <Text variant="secondary" style={styles.text}>
          {t(`permissionDenied.${permission}`)}
        </Text>
      </View>
      <Button
        variant="text"
        isCompact
        label={t('common:openSettings')}
        onPress={() => permissions.openSettings().catch(logger.logError)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.inputBackground,
    borderRadius: radii.input,
  },
  message: {
    minHeight: sizes.input,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
