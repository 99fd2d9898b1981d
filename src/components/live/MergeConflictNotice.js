import { useState } from 'react';
import { useDraftProperty } from '../../hooks/useDraftProperty';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../Banner';
import { ConflictSheet } from './ConflictSheet';

/** After the session, tells the host which of their entries newer ones have replaced. */
export function MergeConflictNotice({ draftId }) {
  const { t } = useTranslation('live', { keyPrefix: 'conflicts' });
  const { liveSessions } = useServices();
  const conflicts = useDraftProperty('mergeConflicts') ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasConflicts = conflicts.length > 0;
  if (isSheetOpen && !hasConflicts) {
    setIsSheetOpen(false);
  }

  return (
    <>
      {hasConflicts && (
        <Banner
          tone="warning"
          message={t('notice', { count: conflicts.length })}
          action={{ label: t('show'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <ConflictSheet
        conflicts={conflicts}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDismiss={fieldPaths => liveSessions.dismissMergeConflicts(draftId, fieldPaths)}
      />
    </>
  );
}
