import { MAX_ANNOTATION_COUNT } from '@constata/core';
import { useState } from 'react';
import { EmptyState, Text } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useFieldValue } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';
import { AnnotationCanvas } from './AnnotationCanvas';
import { AnnotationToolbar } from './AnnotationToolbar';
import { AttachmentLoader } from './AttachmentLoader';
import { DarkScreen } from './DarkScreen';
import { useAttachmentUpdate } from './useAttachmentUpdate';

/** Draws on the photo at the route's `fieldPath`. Each mark is an edit, so leaving loses nothing. */
export function PhotoAnnotationScreen({ navigation, route }) {
  const { draftId, fieldPath } = route.params;
  const { t } = useTranslation('media');
  const editor = useDraftEditor();
  const updateAttachment = useAttachmentUpdate();
  const photo = useFieldValue(fieldPath);
  const [tool, setTool] = useState({ shape: 'arrow', color: 'red' });

  if (!photo) {
    return (
      <DarkScreen title={t('annotation.title')}>
        <EmptyState icon="trash-outline" title={t('photo.removed')} />
      </DarkScreen>
    );
  }

  const { annotations = [] } = photo;
  const isFull = annotations.length >= MAX_ANNOTATION_COUNT;
  const setAnnotations = nextAnnotations =>
    updateAttachment(fieldPath, { annotations: nextAnnotations });
  const doneAction = {
    variant: 'primary',
    icon: 'checkmark',
    label: t('common:done'),
    onPress: () => navigation.goBack(),
  };

  return (
    <DarkScreen
      variant="back"
      title={t('annotation.title')}
      subtitle={t('annotation.subtitle')}
      actions={[doneAction]}
      footer={
        <>
          <Text variant="caption" isCentered aria-live="polite" maxFontSizeMultiplier={1.3}>
            {isFull ? t('annotation.limit', { limit: MAX_ANNOTATION_COUNT }) : t('annotation.hint')}
          </Text>
          <AnnotationToolbar
            tool={tool}
            canUndo={annotations.length > 0}
            onToolChange={setTool}
            onUndo={() => setAnnotations(annotations.slice(0, -1))}
          />
        </>
      }
    >
      <AttachmentLoader scope={{ draftId, principal: editor.principal }} attachment={photo}>
        {uri => (
          <AnnotationCanvas
            uri={uri}
            photo={photo}
            tool={tool}
            isDisabled={isFull}
            onDraw={annotation => setAnnotations([...annotations, annotation])}
          />
        )}
      </AttachmentLoader>
    </DarkScreen>
  );
}
