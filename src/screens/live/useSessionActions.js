import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast, useConfirm } from '../../components';
import { useEndWarning } from '../../components/live/useEndWarning';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

/** The actions of the session screen. Each asks first and reports a failure. */
export function useSessionActions(draftId) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { drafts, liveSessions } = useServices();
  const getEndWarning = useEndWarning(draftId);
  const [isEnding, setIsEnding] = useState(false);

  async function runConfirmedAction(key, { warning, ...params }, runAction) {
    const isConfirmed = await confirm({
      title: t(`${key}.title`, params),
      message: warning ?? t(`${key}.message`),
      confirmLabel: t(`${key}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction().catch(() => {
        setIsEnding(false);
        showToast({ tone: 'error', message: t(`${key}.failed`) });
      });
    }
  }

  return {
    isEnding,

    async endSession() {
      setIsEnding(true);
      const warning = await getEndWarning();
      setIsEnding(false);
      await runConfirmedAction('end', { warning }, async () => {
        setIsEnding(true);
        await liveSessions.endSession(draftId);
        showToast({ message: t('end.done') });
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      });
    },

    leaveSession: () =>
      runConfirmedAction('leave', {}, async () => {
        navigation.popToTop();
        await drafts.deleteDraft(draftId);
      }),

    removeParticipant: ({ id, displayName }) =>
      runConfirmedAction('remove', { name: displayName }, () =>
        liveSessions.removeParticipant(draftId, id),
      ),
  };
}
