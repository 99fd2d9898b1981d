import { useEffect, useState } from 'react';
import { DraftEditorContext } from '../../contexts/DraftEditorContext';
import { useServices } from '../../hooks/useServices';
import { EditorChangesProvider } from './EditorChangesProvider';
import { OpeningScreen } from './OpeningScreen';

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
  // A screen above Form Fill shares its editor, and so has its content in the first frame.
  const [result, setResult] = useState({ editor: drafts.findOpenEditor(draftId) });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    async function openEditor() {
      try {
        const editor = await drafts.openDraft(draftId);
        setResult(current => (current.editor === editor ? current : { editor }));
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
  const { editor, error, retryOpening } = useOpenedEditor(draftId);
  return editor ? (
    <DraftEditorContext value={editor}>
      <EditorChangesProvider>{children}</EditorChangesProvider>
    </DraftEditorContext>
  ) : (
    <OpeningScreen draftId={draftId} error={error} onRetry={retryOpening} />
  );
}
