import { ANNOTATION_COLORS } from '@constata/core';
import { View } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

const SHAPE_ICONS = { arrow: 'arrow-forward', circle: 'ellipse-outline', freehand: 'pencil' };

export function AnnotationToolbar({ tool, canUndo, onToolChange, onUndo }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  return (
    <>
      <View style={styles.optionRow}>
        <View role="radiogroup" aria-label={t('annotation.color')} style={styles.group}>
          {Object.entries(ANNOTATION_COLORS).map(([color, backgroundColor]) => (
            <Touchable
              key={color}
              role="radio"
              aria-checked={color === tool.color}
              aria-label={t(`annotation.colors.${color}`)}
              style={[styles.colorButton, color === tool.color && styles.selectedColorButton]}
              onPress={() => onToolChange({ ...tool, color })}
            >
              <View style={[styles.swatch, { backgroundColor }]} />
            </Touchable>
          ))}
        </View>
        <Button
          variant="text"
          isCompact
          icon="arrow-undo"
          label={t('common:undo')}
          isDisabled={!canUndo}
          onPress={onUndo}
        />
      </View>
      <View role="radiogroup" aria-label={t('annotation.shape')} style={styles.group}>
        {Object.keys(SHAPE_ICONS).map(shape => (
          <ShapeButton
            key={shape}
            shape={shape}
            isSelected={shape === tool.shape}
            onPress={() => onToolChange({ ...tool, shape })}
          />
        ))}
      </View>
    </>
  );
}

function ShapeButton({ shape, isSelected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.shapeButton, isSelected && styles.selectedShapeButton]}
      onPress={onPress}
    >
      <Icon name={SHAPE_ICONS[shape]} size={22} color={color} />
      <Text
        variant="caption"
        weight="semiBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t(`annotation.shapes.${shape}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  optionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  group: { flexDirection: 'row', gap: spacing.sm },
  colorButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 5,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.black,
  },
  selectedColorButton: { borderColor: colors.white },
  swatch: { flex: 1, borderRadius: radii.round },
  shapeButton: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inputBackground,
  },
  selectedShapeButton: { backgroundColor: colors.primary },
}));
