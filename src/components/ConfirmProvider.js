import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Sheet, SheetRegistryContext } from './Sheet';
import { Text } from './Text';

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })`, which asks in
 * a sheet and resolves to the answer. It waits for other sheets: iOS shows one modal at a time.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [answerCount, setAnswerCount] = useState(0);
  const [otherSheetCount, setOtherSheetCount] = useState(0);
  const [currentRequest] = requests;

  const registerSheet = useCallback(() => {
    setOtherSheetCount(count => count + 1);
    return () => setOtherSheetCount(count => count - 1);
  }, []);

  const confirm = useCallback(question => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequests(queue => [...queue, { question, resolve }]));
  }, []);

  function resolveRequest(isConfirmed) {
    setRequests(queue => queue.slice(1));
    setAnswerCount(count => count + 1);
    currentRequest.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <SheetRegistryContext value={registerSheet}>{children}</SheetRegistryContext>
      {currentRequest && otherSheetCount === 0 && (
        <ConfirmSheet key={answerCount} {...currentRequest.question} onAnswer={resolveRequest} />
      )}
    </ConfirmContext>
  );
}

function ConfirmSheet({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState(null);
  return (
    <Sheet
      isOpen={answer === null}
      title={title}
      onClose={() => setAnswer(false)}
      onHidden={() => onAnswer(answer)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => setAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="tinted"
            onPress={() => setAnswer(false)}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
    </Sheet>
  );
}
