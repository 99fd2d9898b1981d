import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, showToast, useConfirm } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { selectDrafts } from '../../store/draftsSlice';
import { appendQueuedWarning } from './appendQueuedWarning';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const { account, adapters } = useServices();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const drafts = useSelector(state => selectDrafts(state, selectMemberPrincipal(state)));

  function confirmSignOut() {
    // Drafts of public forms and of guests belong to no account, and are kept.
    const memberDrafts = drafts.filter(draft => draft.principal.type === 'member');
    const count = memberDrafts.length;
    const message = count > 0 ? t('signOut.messageWithDrafts', { count }) : t('signOut.message');
    return confirm({
      title: t('signOut.title'),
      message: appendQueuedWarning(t, message, memberDrafts),
      confirmLabel: count > 0 ? t('signOut.confirmWithDrafts') : t('signOut.confirm'),
      isDestructive: count > 0,
    });
  }

  async function signOut() {
    if (!(await confirmSignOut())) {
      return;
    }
    setIsSigningOut(true);
    try {
      await account.signOut();
    } catch (error) {
      adapters.logger.logError(error);
      showToast({ tone: 'error', message: t('signOut.failed') });
      setIsSigningOut(false);
    }
  }

  return (
    <Button
      variant="dangerOutline"
      icon="log-out-outline"
      label={t('signOut.action')}
      isLoading={isSigningOut}
      onPress={signOut}
    />
  );
}
