import { isValueFilled, resolveFieldPath } from '@constata/core';
import { memo } from 'react';
import { Card, InlineMessage } from '../components';
import { useLiveFocus } from '../components/live';
import { useDraftEditor } from '../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../hooks/useDraftProperty';
import { useEditorState } from '../hooks/useEditorState';
import { useErrorText } from '../hooks/useErrorText';
import { useLocalizeText } from '../hooks/useLocalizeText';
import { makeStyles } from '../theme/makeStyles';
import { FieldHeading } from './FieldHeading';
import { FIELD_TYPES } from './registry';

function FieldError({ error, fieldType }) {
  const getErrorText = useErrorText();
  const { errorNamespace } = FIELD_TYPES[fieldType];
  return <InlineMessage message={getErrorText(error, { errorNamespace, fieldType })} />;
}

// A keystroke renders at most this part of the card.
function FieldEditor({ field, fieldPath, hasError, onEdits, onFocusChange }) {
  const editor = useDraftEditor();
  const localizeText = useLocalizeText();
  const isReadOnly = useIsDraftReadOnly();
  const liveFocus = useLiveFocus(editor.draftId, fieldPath);
  const { Editor, readsOwnValue } = FIELD_TYPES[field.type];
  const value = useEditorState(
    () => (readsOwnValue ? undefined : editor.getValue(fieldPath)),
    fieldPath,
  );

  function handleFocus() {
    liveFocus.onFocus();
    onFocusChange?.(fieldPath);
  }

  function handleBlur() {
    editor.markTouched(fieldPath);
    liveFocus.onBlur();
    onFocusChange?.(null);
  }

  return (
    <Editor
      field={field}
      fieldPath={fieldPath}
      label={localizeText(field.label)}
      value={value}
      isReadOnly={isReadOnly}
      hasError={hasError}
      onChange={nextValue => onEdits([{ fieldPath, value: nextValue }])}
      onEdits={onEdits}
      onFocus={handleFocus}
      onBlur={handleBlur}
    />
  );
}

/**
 * The card of the field or table cell at `fieldPath`. It subscribes to that value only. `onEdits`
 * is the result of useApplyEdits.
 */
export const FieldCard = memo(({ fieldPath, isHighlighted, ...editorProps }) => {
  const styles = useStyles();
  const editor = useDraftEditor();
  const isAnswered = useEditorState(() => isValueFilled(editor.getValue(fieldPath)));
  const error = useEditorState(() => editor.getError(fieldPath));
  const { field } = resolveFieldPath(editor.form, fieldPath);
  const hasError = Boolean(error);

  return (
    <Card
      testID={`field-${fieldPath}`}
      hasError={hasError}
      style={isHighlighted && !hasError && styles.highlighted}
    >
      <FieldHeading
        field={field}
        fieldPath={fieldPath}
        icon={FIELD_TYPES[field.type].icon}
        isAnswered={isAnswered}
      />
      <FieldEditor field={field} fieldPath={fieldPath} hasError={hasError} {...editorProps} />
      {hasError && <FieldError error={error} fieldType={field.type} />}
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  highlighted: { borderColor: colors.primary },
}));
