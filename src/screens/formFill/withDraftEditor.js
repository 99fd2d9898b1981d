import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen, SkeletonCards } from '../../components';
import { DraftEditorContext } from '../../contexts/DraftEditorContext';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useServices } from '../../hooks/useServices';

/** Wraps a screen whose route has a `draftId`, so that it renders with that draft's editor open. */
export function withDraftEditor(DraftScreen) {
  return function DraftEditorScreen(props) {
    const { draftId } = props.route.params;
    return (
      <DraftEditorProvider key={draftId} draftId={draftId}>
        <DraftScreen {...props} />
      </DraftEditorProvider>
    );
  };
}

function useOpenedEditor(draftId) {
  const { drafts, adapters } = useServices();
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    async function openEditor() {
      try {
        const editor = await drafts.openDraft(draftId);
        setResult({ editor });
        return editor;
      } catch (error) {
        adapters.logger.logError(error);
        setResult({ error });
        return null;
      }
    }
    const editorPromise = openEditor();
    return () => {
      editorPromise.then(editor => editor?.release());
    };
  }, [drafts, adapters, draftId, retryCount]);

  function retryOpening() {
    setResult({});
    setRetryCount(count => count + 1);
  }

  return { ...result, retryOpening };
}

function DraftEditorProvider({ draftId, children }) {
  const { t } = useTranslation('formFill');
  const localizeText = useLocalizeText();
  const { drafts } = useServices();
  const { editor, error, retryOpening } = useOpenedEditor(draftId);

  if (editor) {
    return <DraftEditorContext value={editor}>{children}</DraftEditorContext>;
  }
  const draft = drafts.getDraft(draftId);
  return (
    <Screen header={<Header title={draft?.title || localizeText(draft?.formTitle)} />}>
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('openFailure.title')}
          hint={t(error.isTransient ? 'openFailure.offlineHint' : 'openFailure.hint')}
          action={{ label: t('common:retry'), onPress: retryOpening }}
        />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
