import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { makeStyles } from '../theme/makeStyles';
import { ClearButton } from './ClearButton';

/** A picked item or record in the shape of an input, or `placeholder` while there is no `title`. */
export function PickedValue({
  label,
  title,
  subtitle,
  placeholder,
  leading,
  clearLabel,
  isReadOnly,
  onPress,
  onClear,
}) {
  const styles = useStyles();
  const hasValue = title !== undefined;
  const text = hasValue ? title : placeholder;

  return (
    <View style={[styles.box, isReadOnly && styles.readOnly]}>
      <Touchable
        aria-label={`${label}: ${[text, subtitle].filter(Boolean).join(', ')}`}
        isDisabled={isReadOnly}
        style={[styles.button, hasValue && !isReadOnly && styles.beforeClearButton]}
        onPress={onPress}
      >
        {leading}
        <View style={styles.texts}>
          <Text
            weight={hasValue ? 'medium' : 'regular'}
            color={hasValue ? 'text' : 'secondaryText'}
          >
            {text}
          </Text>
          {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        </View>
        {!hasValue && !isReadOnly && <Icon name="chevron-down" size={18} color="secondaryText" />}
      </Touchable>
      {hasValue && !isReadOnly && <ClearButton label={clearLabel} onPress={onClear} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  readOnly: { backgroundColor: colors.card, borderWidth: 2, borderColor: colors.inputBackground },
  button: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 14,
    paddingVertical: spacing.sm,
    opacity: 1,
  },
  beforeClearButton: { paddingRight: 0 },
  texts: { flex: 1 },
}));
