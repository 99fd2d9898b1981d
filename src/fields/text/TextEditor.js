import { formatNumber, LIMITS } from '@constata/core';
import { Text } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { AnswerInput } from './AnswerInput';

const COUNTER_THRESHOLD = 0.9 * LIMITS.textLength;

function LengthCounter({ length }) {
  const { t } = useTranslation('fields');
  return (
    <Text variant="caption">
      {t('text.counter', { length: formatNumber(length), limit: formatNumber(LIMITS.textLength) })}
    </Text>
  );
}

export function TextEditor({
  field,
  label,
  value,
  isReadOnly,
  hasError,
  onChange,
  onFocus,
  onBlur,
}) {
  const text = value ?? '';

  return (
    <>
      <AnswerInput
        aria-label={label}
        value={text}
        multiline={Boolean(field.isMultiline)}
        enterKeyHint={field.isMultiline ? 'enter' : 'done'}
        isReadOnly={isReadOnly}
        hasError={hasError}
        onChangeText={nextText => onChange(nextText === '' ? null : nextText)}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {text.length >= COUNTER_THRESHOLD && <LengthCounter length={text.length} />}
    </>
  );
}
