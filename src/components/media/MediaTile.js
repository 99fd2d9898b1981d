import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MediaGridCell } from './MediaGrid';
import { PhotoThumbnail } from './PhotoThumbnail';
import { VideoThumbnail } from './VideoThumbnail';

/** The grid cell of a photo or video. `number` is its 1-based position in the field. */
export function MediaTile({ scope, fieldType, attachment, number, onPress, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const Thumbnail = fieldType === 'video' ? VideoThumbnail : PhotoThumbnail;
  const name = t(`${fieldType}.name`, { number });
  const caption = attachment.caption?.trim();

  return (
    <MediaGridCell>
      <Touchable
        aria-label={caption ? `${name}: ${caption}` : name}
        style={styles.tile}
        onPress={onPress}
      >
        <Thumbnail scope={scope} attachment={attachment} />
        {Boolean(caption) && (
          <Text
            variant="caption"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t(`${fieldType}.remove`, { number })}
          style={styles.removeButton}
          onPress={onRemove}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} color="white" />
          </View>
        </Touchable>
      )}
    </MediaGridCell>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: colors.scrim,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
}));
