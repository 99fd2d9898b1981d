import { makeStyles, useTheme } from '@rneui/themed';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { getItemTone } from './severityTones';

// Estimating the fit, instead of measuring it, keeps the card's height fixed from its first frame.
const AVERAGE_CHARACTER_WIDTH = 8.6;
const PAGE_AND_CARD_PADDING = 70;

function canFitInRow(labels, { width, fontScale }) {
  const wordLengths = labels.flatMap(label => label.split(' ')).map(word => word.length);
  const minSegmentWidth = Math.max(...wordLengths) * AVERAGE_CHARACTER_WIDTH * fontScale;
  return labels.length * minSegmentWidth <= width - PAGE_AND_CARD_PADDING;
}

/** One-tap choices. A second tap on the chosen item clears an optional field. */
export function ListItemSegments({ field, list, label, value, isReadOnly, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const localizeText = useLocalizeText();
  const itemLabels = list.items.map(item => localizeText(item.label));
  const isRow = canFitInRow(itemLabels, useWindowDimensions());

  function selectItem(item) {
    Keyboard.dismiss();
    if (item.id !== value) {
      onChange(item.id);
    } else if (!field.required) {
      onChange(null);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isRow && styles.row]}>
      {list.items.map((item, index) => {
        const isSelected = item.id === value;
        return (
          <Touchable
            key={item.id}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isReadOnly}
            style={[
              styles.segment,
              isRow && styles.rowSegment,
              isSelected && [styles.selected, { backgroundColor: colors[getItemTone(item)] }],
            ]}
            onPress={() => selectItem(item)}
          >
            <Text
              variant="secondary"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered
            >
              {itemLabels[index]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.inputBackground,
  },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.input,
  },
  rowSegment: { flex: 1 },
  selected: { opacity: 1 },
}));
