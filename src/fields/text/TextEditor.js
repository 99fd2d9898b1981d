import { formatNumber, LIMITS } from '@constata/core';
import { useTranslation } from 'react-i18next';
import { AnswerInput } from './AnswerInput';

const COUNTER_THRESHOLD = 0.9 * LIMITS.textLength;

function LengthCounter({ length }) {
  const { t } = useTranslation('fields');
  return t('text.counter', {
    length: formatNumber(length),
    limit: formatNumber(LIMITS.textLength),
  });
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
  const counter = text.length >= COUNTER_THRESHOLD && <LengthCounter length={text.length} />;

  return (
    <AnswerInput
      aria-label={label}
      value={text}
      hint={counter}
      multiline={Boolean(field.isMultiline)}
      enterKeyHint={field.isMultiline ? 'enter' : 'done'}
      isReadOnly={isReadOnly}
      hasError={hasError}
      onChangeText={nextText => onChange(nextText === '' ? null : nextText)}
      onFocus={onFocus}
      onBlur={onBlur}
    />
  );
}
