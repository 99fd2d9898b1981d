import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useDeliveryStatus } from '../../hooks/useDeliveryStatus';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDraft } from '../../store/draftsSlice';
import { selectIsSessionOpen } from '../../store/liveSessionsSlice';
import { ActionMenu, showToast, useConfirm } from '..';
import { getDraftTitle } from './getDraftTitle';

/** Returns `draftMenu`, to render once per screen, and `openDraftMenu(draftId)`. */
export function useDraftMenu() {
  const [draftId, setDraftId] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const draft = useSelector(state => selectDraft(state, draftId));

  return {
    draftMenu: draft && (
      <DraftMenu draft={draft} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    ),
    openDraftMenu(nextDraftId) {
      setDraftId(nextDraftId);
      setIsOpen(true);
    },
  };
}

function getDeletionMessageKey({ mode, isDeliveryUncertain }, isLive) {
  if (isDeliveryUncertain) {
    return 'deletion.uncertainMessage';
  }
  if (mode === 'shared') {
    return 'deletion.participantMessage';
  }
  return isLive ? 'deletion.hostMessage' : 'deletion.message';
}

function DraftMenu({ draft, isOpen, onClose }) {
  const { t, i18n } = useTranslation('formList');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { adapters, drafts, submissions } = useServices();
  const { status } = useDeliveryStatus(draft);
  const isLive = useSelector(state => selectIsSessionOpen(state, draft.id));
  const title = getDraftTitle(draft, i18n.language);

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t(getDeletionMessageKey(draft, isLive), { title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await drafts.deleteDraft(draft.id);
    } catch (error) {
      adapters.logger.logError(error);
      showToast({ tone: 'error', message: t('deletion.failed') });
    }
  }

  const actions = [
    {
      icon: 'create-outline',
      label: t('draft.open'),
      onPress: () => navigation.navigate('FormFill', { draftId: draft.id }),
    },
    ['retrying', 'storageFull'].includes(status) && {
      icon: 'cloud-upload-outline',
      label: t('delivery.sendNow'),
      onPress: submissions.retryNow,
    },
    status !== 'sending' && {
      icon: 'trash-outline',
      label: t('draft.delete'),
      isDestructive: true,
      onPress: deleteDraft,
    },
  ];
  return <ActionMenu isOpen={isOpen} title={title} actions={actions} onClose={onClose} />;
}
