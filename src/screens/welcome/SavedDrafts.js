import { Text } from '../../components';
import { DraftCard } from '../../components/drafts/DraftCard';
import { useDraftMenu } from '../../components/drafts/useDraftMenu';
import { useTranslation } from '../../hooks/useTranslation';

/** The public forms and live sessions that were begun without an account. */
export function SavedDrafts({ drafts }) {
  const { t } = useTranslation();
  const { draftMenu, openDraftMenu } = useDraftMenu();
  return (
    <>
      <Text role="heading" variant="heading">
        {t('welcome.resume')}
      </Text>
      {drafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} onOpenMenu={openDraftMenu} />
      ))}
      {draftMenu}
    </>
  );
}
