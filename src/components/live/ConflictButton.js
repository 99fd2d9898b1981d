import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLiveSession } from '../../store/liveSessionsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { Badge } from '../Badge';
import { showToast } from '../Toast';
import { Touchable } from '../Touchable';
import { ConflictSheet } from './ConflictSheet';

/** Tells the user that newer entries replaced some of theirs, and opens the list of them. */
export function ConflictButton({ draftId }) {
  const styles = useStyles();
  const { t } = useTranslation('live', { keyPrefix: 'conflicts' });
  const navigation = useNavigation();
  const { liveSessions } = useServices();
  const conflicts = useSelector(state => selectLiveSession(state, draftId)?.conflicts) ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasConflicts = conflicts.length > 0;
  const notice = t('notice', { count: conflicts.length });
  if (isSheetOpen && !hasConflicts) {
    setIsSheetOpen(false);
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const showNotice = useEffectEvent(() => {
    const action = navigation.isFocused() ? { label: t('show'), onPress: openSheet } : undefined;
    showToast({ tone: 'warning', message: notice, action });
  });
  useEffect(() => {
    if (hasConflicts) {
      showNotice();
    }
  }, [hasConflicts]);

  return (
    <>
      {hasConflicts && (
        <Touchable aria-label={notice} style={styles.button} onPress={openSheet}>
          <Badge tone="warning" icon="warning" label={String(conflicts.length)} />
        </Touchable>
      )}
      <ConflictSheet
        conflicts={conflicts}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDismiss={fieldPaths => liveSessions.dismissConflicts(draftId, fieldPaths)}
      />
    </>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  button: { minWidth: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
}));
