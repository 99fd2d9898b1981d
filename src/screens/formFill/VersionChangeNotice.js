import { useState } from 'react';
import { Banner, Button, Card, IconButton, ListRow, Sheet, Text } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraftProperty } from '../../hooks/useDraftProperty';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { useStorageErrorHandler } from './useStorageErrorHandler';

/** Warns that the draft moved to a newer form version, and shows the answers that no longer fit. */
export function VersionChangeNotice() {
  const { t } = useTranslation('formFill');
  const { drafts } = useServices();
  const handleStorageError = useStorageErrorHandler();
  const { draftId } = useDraftEditor();
  const versionChange = useDraftProperty('versionChange');
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  if (!versionChange) {
    return null;
  }

  const dismissWarning = () =>
    drafts.updateDraft(draftId, { versionChange: null }).catch(handleStorageError);
  const { discardedAnswers } = versionChange;
  const count = discardedAnswers.length;
  const title = t('versionChange.title');
  if (count === 0) {
    const action = { label: t('versionChange.acknowledge'), onPress: dismissWarning };
    return (
      <Banner tone="warning" title={title} message={t('versionChange.allKept')} action={action} />
    );
  }

  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Banner
        tone="warning"
        message={t('versionChange.discardedCount', { count })}
        action={{ label: t('versionChange.show'), onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        onClose={closeSheet}
        footer={
          <>
            <Button label={t('versionChange.continue')} onPress={closeSheet} />
            <Button
              label={t('versionChange.discard', { count })}
              variant="dangerText"
              onPress={dismissWarning}
            />
          </>
        }
      >
        <Text color="secondaryText">{t('versionChange.explanation', { count })}</Text>
        <Card isPadded={false}>
          {discardedAnswers.map((answer, index) => (
            <DiscardedAnswer key={index} {...answer} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

function DiscardedAnswer({ label, text }) {
  const { t } = useTranslation('formFill');
  const { clipboard } = useServices().adapters;
  const localizeText = useLocalizeText();
  const [isCopied, setIsCopied] = useState(false);

  function copyText() {
    clipboard.setText(text);
    setIsCopied(true);
  }

  return (
    <ListRow
      title={text}
      subtitle={localizeText(label)}
      trailing={
        <IconButton
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          color={isCopied ? 'success' : 'primary'}
          label={t(isCopied ? 'versionChange.copied' : 'versionChange.copy')}
          onPress={copyText}
        />
      }
    />
  );
}
