import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { getItemTone } from '../../components/severityTones';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { makeStyles } from '../../theme/makeStyles';

// Estimating the fit, instead of measuring it, keeps the card's height fixed from its first frame.
const AVERAGE_CHARACTER_WIDTH = 8.6;
const PAGE_AND_CARD_PADDING = 70;

/** A label may wrap between words, so its longest word sets the width of its segment. */
function estimateMinWidth(label) {
  return Math.max(...label.split(' ').map(word => word.length + 1)) * AVERAGE_CHARACTER_WIDTH;
}

/** One-tap choices. A second tap on the chosen item clears an optional field. */
export function ListItemSegments({ field, list, label, value, isReadOnly, onChange }) {
  const styles = useStyles();
  const localizeText = useLocalizeText();
  const { width, fontScale } = useWindowDimensions();
  const itemLabels = list.items.map(item => localizeText(item.label));
  const minWidths = itemLabels.map(itemLabel => estimateMinWidth(itemLabel) * fontScale);
  const isRow =
    minWidths.reduce((sum, minWidth) => sum + minWidth) <= width - PAGE_AND_CARD_PADDING;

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
      {list.items.map((item, index) => (
        <Segment
          key={item.id}
          label={itemLabels[index]}
          tone={getItemTone(item)}
          isSelected={item.id === value}
          isDisabled={isReadOnly}
          style={isRow && [styles.rowSegment, { flexBasis: minWidths[index] }]}
          onPress={() => selectItem(item)}
        />
      ))}
    </View>
  );
}

function Segment({ label, tone, isSelected, style, ...props }) {
  const styles = useStyles();
  const selectedColor = tone === 'warning' ? 'warning' : 'onPrimary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.segment, style, isSelected && [styles.selected, styles[tone]]]}
      {...props}
    >
      <Text
        variant="secondary"
        weight={isSelected ? 'semiBold' : 'medium'}
        color={isSelected ? selectedColor : 'text'}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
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
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
  rowSegment: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget },
  // The answer of a read-only draft keeps its full contrast.
  selected: { opacity: 1 },
  primary: { backgroundColor: colors.primary },
  success: { backgroundColor: colors.success },
  warning: { backgroundColor: colors.warningTint, borderColor: colors.warning },
  error: { backgroundColor: colors.error },
}));
