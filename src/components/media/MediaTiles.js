import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MediaGridCell } from './MediaGrid';
import { MediaTile } from './MediaTile';

// A grid is one item of its list, and each mounted tile holds a decoded image.
const PAGE_SIZE = 22;

/**
 * The grid cells of the newest `attachments`, after one that reveals earlier ones. `onOpen` and the
 * optional `onRemove` receive the attachment.
 */
export function MediaTiles({ scope, fieldType, attachments, onOpen, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const hiddenCount = Math.max(0, attachments.length - shownCount);

  return (
    <>
      {hiddenCount > 0 && (
        <MediaGridCell>
          <Touchable
            aria-label={t('showEarlier', { number: hiddenCount })}
            style={styles.earlierTile}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          >
            <Text variant="heading" color="primary" maxFontSizeMultiplier={1.2}>
              {`+${hiddenCount}`}
            </Text>
          </Touchable>
        </MediaGridCell>
      )}
      {attachments.slice(hiddenCount).map((attachment, index) => (
        <MediaTile
          key={attachment.id}
          scope={scope}
          fieldType={fieldType}
          attachment={attachment}
          number={hiddenCount + index + 1}
          onPress={() => onOpen(attachment)}
          onRemove={onRemove && (() => onRemove(attachment))}
        />
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  earlierTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
}));
