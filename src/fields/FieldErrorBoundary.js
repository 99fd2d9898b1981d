import { resolveFieldPath } from '@constata/core';
import { ErrorBoundary } from 'react-error-boundary';
import { Button, Card, InlineMessage, Text } from '../components';
import { useDraftEditor } from '../hooks/useDraftEditor';
import { useLocalizeText } from '../hooks/useLocalizeText';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';

/** Confines a rendering error to the card of `fieldPath`. */
export function FieldErrorBoundary({ fieldPath, children }) {
  const { logger } = useServices().adapters;
  const renderFallback = ({ resetErrorBoundary }) => (
    <FailedFieldCard fieldPath={fieldPath} onRetry={() => resetErrorBoundary()} />
  );
  return (
    <ErrorBoundary
      resetKeys={[fieldPath]}
      fallbackRender={renderFallback}
      onError={error => logger.logError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function FailedFieldCard({ fieldPath, onRetry }) {
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const { field } = resolveFieldPath(useDraftEditor().form, fieldPath);
  return (
    <Card>
      <Text variant="label">{localizeText(field.label)}</Text>
      <InlineMessage tone="warning" message={t('renderFailure')} />
      <Button label={t('common:retry')} variant="tinted" isCompact onPress={onRetry} />
    </Card>
  );
}
