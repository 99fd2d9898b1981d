import { formatNumber, LIMITS } from '@constata/core';
import { Text } from '../../components';
import { useEditorState } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';
import { AnswerInput } from './AnswerInput';
import { useTextProps } from './useTextProps';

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
  fieldPath,
  label,
  isReadOnly,
  hasError,
  onChange,
  onFocus,
  onBlur,
}) {
  const textProps = useTextProps(fieldPath, onChange);
  const countedLength = useEditorState(editor => {
    const { length } = editor.getValue(fieldPath) ?? '';
    return length >= COUNTER_THRESHOLD ? length : null;
  });

  return (
    <>
      <AnswerInput
        aria-label={label}
        multiline={Boolean(field.isMultiline)}
        enterKeyHint={field.isMultiline ? 'enter' : 'done'}
        isReadOnly={isReadOnly}
        hasError={hasError}
        onFocus={onFocus}
        onBlur={onBlur}
        {...textProps}
      />
      {countedLength && <LengthCounter length={countedLength} />}
    </>
  );
}
