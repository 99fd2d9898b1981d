import { useSelector } from 'react-redux';
import { ListRow, showToast, useConfirm } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { selectDrafts } from '../../store/draftsSlice';
import { appendQueuedWarning } from './appendQueuedWarning';

/** Deletes the drafts that Form List shows. Another member's drafts on this phone are kept. */
export function DeleteDraftsRow() {
  const { t } = useTranslation('account');
  const services = useServices();
  const confirm = useConfirm();
  const drafts = useSelector(state => selectDrafts(state, selectMemberPrincipal(state)));
  const count = drafts.length;

  async function deleteDrafts() {
    const isConfirmed = await confirm({
      title: t('deleteDrafts.title', { count }),
      message: appendQueuedWarning(t, t('deleteDrafts.message'), drafts),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await Promise.all(drafts.map(draft => services.drafts.deleteDraft(draft.id)));
      showToast({ message: t('deleteDrafts.done') });
    } catch (error) {
      services.adapters.logger.logError(error);
      showToast({ tone: 'error', message: t('deleteDrafts.failed') });
    }
  }

  return (
    <ListRow
      icon="trash-outline"
      tone={count > 0 ? 'error' : 'neutral'}
      title={t('deleteDrafts.action')}
      subtitle={count > 0 ? t('deleteDrafts.count', { count }) : t('deleteDrafts.none')}
      trailing={null}
      isDisabled={count === 0}
      onPress={deleteDrafts}
    />
  );
}
