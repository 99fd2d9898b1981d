import { useCallback, useEffect, useState } from 'react';
import { useDraftEditor } from '../../hooks/useDraftEditor';

// Validating the whole form is too slow for every keystroke.
const REVALIDATION_DELAY_MS = 300;

/** Returns `validateDraft` and its `errorPaths`, which follow the edits until none is left. */
export function useValidation() {
  const editor = useDraftEditor();
  const [errorPaths, setErrorPaths] = useState([]);
  const hasErrors = errorPaths.length > 0;

  const validateDraft = useCallback(async () => {
    const fieldPaths = (await editor.validate()).map(error => error.fieldPath);
    setErrorPaths(fieldPaths);
    return fieldPaths;
  }, [editor]);

  useEffect(() => {
    if (!hasErrors) {
      return undefined;
    }
    let timer;
    const unsubscribe = editor.onEdits(() => {
      clearTimeout(timer);
      timer = setTimeout(validateDraft, REVALIDATION_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [editor, hasErrors, validateDraft]);

  return { errorPaths, validateDraft };
}
