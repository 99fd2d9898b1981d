import { formatNumber, parseNumber } from '@constata/core';
import { Text } from '../../components';
import { NUMERIC_KEYBOARD_TYPE } from '../../components/keyboardTypes';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { ParsedInput } from '../text/ParsedInput';

export function NumberEditor({
  field,
  label,
  value,
  isReadOnly,
  hasError,
  onChange,
  onFocus,
  onBlur,
}) {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const canBeNegative = (field.minValue ?? -Infinity) < 0;

  function formatCandidate(number) {
    const key = Math.abs(number) < 1000 ? 'number.asDecimal' : 'number.asThousands';
    return t(key, { number: formatNumber(number) });
  }

  return (
    <ParsedInput
      aria-label={label}
      value={value}
      parseText={parseNumber}
      formatValue={formatNumber}
      formatCandidate={formatCandidate}
      keyboardType={canBeNegative ? NUMERIC_KEYBOARD_TYPE : 'decimal-pad'}
      trailing={
        field.unit && (
          <Text color="secondaryText" style={styles.unit}>
            {localizeText(field.unit)}
          </Text>
        )
      }
      isReadOnly={isReadOnly}
      hasError={hasError}
      onChange={onChange}
      onFocus={onFocus}
      onBlur={onBlur}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  unit: { paddingHorizontal: spacing.md },
}));
