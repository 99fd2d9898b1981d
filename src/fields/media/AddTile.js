import { Icon, Spinner, Text, Touchable } from '../../components';
import { MediaGridCell } from '../../components/media/MediaGrid';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

/** With `isFullWidth` the tile has room to show `label`, its accessible name. */
export function AddTile({ icon, label, isFullWidth, isLoading, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  return (
    <MediaGridCell isFullWidth={isFullWidth}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        isDisabled={isLoading}
        style={styles.tile}
        onPress={onPress}
      >
        {isLoading ? <Spinner /> : <Icon name={icon} size={24} color="primary" />}
        <Text
          variant={isFullWidth ? 'secondary' : 'caption'}
          weight="semiBold"
          color="primary"
          maxFontSizeMultiplier={isFullWidth ? 2 : 1.2}
        >
          {isFullWidth ? label : t('add')}
        </Text>
      </Touchable>
    </MediaGridCell>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
