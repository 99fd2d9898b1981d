import { isValueFilled, resolveFieldPath } from '@constata/core';
import { Card, InlineMessage } from '../components';
import { useLiveFocus } from '../components/live';
import { useApplyEdits } from '../hooks/useApplyEdits';
import { useDraftEditor } from '../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../hooks/useDraftProperty';
import { useEditorState } from '../hooks/useEditorState';
import { useErrorText } from '../hooks/useErrorText';
import { useLocalizeText } from '../hooks/useLocalizeText';
import { makeStyles } from '../theme/makeStyles';
import { FieldHeading } from './FieldHeading';
import { FIELD_TYPES } from './registry';

/** The card of the field or table cell at `fieldPath`. It subscribes to that value only. */
export function FieldCard({ fieldPath, isHighlighted, onFocusChange }) {
  const styles = useStyles();
  const editor = useDraftEditor();
  const applyEdits = useApplyEdits();
  const getErrorText = useErrorText();
  const localizeText = useLocalizeText();
  const isReadOnly = useIsDraftReadOnly();
  const liveFocus = useLiveFocus(editor.draftId, fieldPath);
  const value = useEditorState(() => editor.getValue(fieldPath));
  const error = useEditorState(() => editor.getError(fieldPath));

  const { field } = resolveFieldPath(editor.form, fieldPath);
  const { icon, Editor, errorNamespace } = FIELD_TYPES[field.type];
  const hasError = Boolean(error);

  function handleFocus() {
    liveFocus.onFocus();
    onFocusChange(fieldPath);
  }

  function handleBlur() {
    editor.markTouched(fieldPath);
    liveFocus.onBlur();
    onFocusChange(null);
  }

  return (
    <Card
      testID={`field-${fieldPath}`}
      hasError={hasError}
      style={isHighlighted && !hasError && styles.highlighted}
    >
      <FieldHeading
        field={field}
        fieldPath={fieldPath}
        icon={icon}
        isAnswered={isValueFilled(value)}
      />
      <Editor
        field={field}
        fieldPath={fieldPath}
        label={localizeText(field.label)}
        value={value}
        isReadOnly={isReadOnly}
        hasError={hasError}
        onChange={nextValue => applyEdits([{ fieldPath, value: nextValue }])}
        onEdits={applyEdits}
        onFocus={handleFocus}
        onBlur={handleBlur}
      />
      {hasError && (
        <InlineMessage message={getErrorText(error, { errorNamespace, fieldType: field.type })} />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  highlighted: { borderColor: colors.primary },
}));
