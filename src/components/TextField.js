import { StyleSheet, View } from 'react-native';
import { InlineMessage } from './InlineMessage';
import { InputBox } from './InputBox';
import { Text } from './Text';

/** An InputBox with its `label` above it, and its `error` or `hint` below. */
export function TextField({ label, hint, error, style, boxStyle, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="secondary" weight="semiBold" color="text">
        {label}
      </Text>
      <InputBox aria-label={label} hasError={Boolean(error)} style={boxStyle} {...inputProps} />
      {Boolean(error) && <InlineMessage message={error} />}
      {Boolean(hint) && !error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
