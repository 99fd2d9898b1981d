import { formatArea, validatePolygon } from '@constata/core';
import { View } from 'react-native';
import { Button, IconButton, InlineMessage, Text } from '../../components';
import { PositionSearchError } from '../../components/location/PositionSearchError';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

// Larger text would leave no room for the map.
const MAX_FONT_SCALE = 1.3;

export function AreaToolbar({ polygon, search, onAddPosition, onDone }) {
  const styles = useStyles();
  const { t } = useTranslation('location');
  const { vertices, isClosed } = polygon;
  const { isValid, value, errorCode } = validatePolygon(vertices);

  return (
    <>
      <View style={styles.summary}>
        <Text
          variant="heading"
          color={isValid ? 'text' : 'secondaryText'}
          isTabular
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isValid ? formatArea(value.areaM2) : t('map.noArea')}
        </Text>
        {isValid || errorCode === 'tooFewVertices' ? (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(isClosed ? 'map.dragHint' : 'map.tapHint')}
          </Text>
        ) : (
          <InlineMessage message={t(`errors.${errorCode}`)} />
        )}
      </View>
      <PositionSearchError search={search} />
      <View style={styles.actions}>
        <IconButton
          variant="tinted"
          icon="arrow-undo"
          label={t('common:undo')}
          isDisabled={vertices.length === 0}
          style={styles.iconButton}
          onPress={polygon.undoStep}
        />
        <IconButton
          variant="tinted"
          icon="footsteps"
          label={t('map.addPosition')}
          isDisabled={isClosed || search.isSearching}
          style={styles.iconButton}
          onPress={onAddPosition}
        />
        {isClosed ? (
          <Button label={t('common:done')} style={styles.button} onPress={onDone} />
        ) : (
          <Button
            label={t('map.close')}
            isDisabled={!isValid}
            style={styles.button}
            onPress={polygon.closePolygon}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  // Room for two lines of hint, so that the map keeps its size when the hint changes.
  summary: { minHeight: 66 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  iconButton: { width: sizes.button, height: sizes.button, borderRadius: radii.button },
  button: { flexGrow: 1 },
}));
