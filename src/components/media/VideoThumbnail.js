import { formatDuration } from '@constata/core';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { makeStyles } from '../../theme/makeStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Fills its parent. Only a video captured on this phone shows a frame: others load when opened. */
export function VideoThumbnail({ attachment: { localUri, durationMs } }) {
  const styles = useStyles();
  const { media, adapters } = useServices();
  const [frameUri, setFrameUri] = useState(null);

  useEffect(() => {
    if (localUri) {
      media.findThumbnailUri(localUri).then(setFrameUri, adapters.logger.logError);
    }
  }, [adapters, localUri, media]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.thumbnail]}>
      {frameUri && <Image source={{ uri: frameUri }} style={StyleSheet.absoluteFill} />}
      <View style={styles.badge}>
        <Icon name="play" size={14} color="white" />
        <Text
          variant="caption"
          weight="semiBold"
          color="white"
          isTabular
          maxFontSizeMultiplier={1.2}
        >
          {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  thumbnail: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    backgroundColor: colors.inverse,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
}));
