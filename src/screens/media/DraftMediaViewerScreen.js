import { joinFieldPath, resolveFieldPath } from '@constata/core';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../../hooks/useDraftProperty';
import { useFieldValue } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { MediaViewer } from './MediaViewer';
import { useAttachmentUpdate } from './useAttachmentUpdate';

export function DraftMediaViewerScreen({ navigation, route }) {
  const { draftId, fieldPath, attachmentId } = route.params;
  const editor = useDraftEditor();
  const localizeText = useLocalizeText();
  const updateAttachment = useAttachmentUpdate();
  const isEditable = !useIsDraftReadOnly();
  const attachments = useFieldValue(fieldPath);
  const { field } = resolveFieldPath(editor.form, fieldPath);

  const changeCaption = ({ id }, caption) =>
    updateAttachment(joinFieldPath(fieldPath, id), { caption });
  const openAnnotation = ({ id }) =>
    navigation.navigate('PhotoAnnotation', { draftId, fieldPath: joinFieldPath(fieldPath, id) });

  return (
    <MediaViewer
      scope={{ draftId, principal: editor.principal }}
      fieldType={field.type}
      label={localizeText(field.label)}
      attachments={attachments ?? []}
      attachmentId={attachmentId}
      onCaptionChange={isEditable ? changeCaption : null}
      onAnnotate={isEditable && field.type === 'photo' ? openAnnotation : null}
    />
  );
}
