import { formatNumber, LIMITS } from '@constata/core';
import { useTranslation } from 'react-i18next';
import { AnswerInput } from './AnswerInput';

const COUNTER_THRESHOLD = 0.9 * LIMITS.textLength;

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
  const { t } = useTranslation('fields');
  const text = value ?? '';
  const counter =
    text.length >= COUNTER_THRESHOLD &&
    t('text.counter', {
      length: formatNumber(text.length),
      limit: formatNumber(LIMITS.textLength),
    });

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
