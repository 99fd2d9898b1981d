import { calculateContentHash, joinFieldPath } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Button, IconButton, InlineMessage, Text, useConfirm } from '../../components';
import { SignatureView } from '../../components/review/SignatureView';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';
import { UploadNotice } from '../media/UploadNotice';

export function SignatureEditor({ field, fieldPath, value, isReadOnly, onEdits }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { draftId, principal, form, getValues } = useDraftEditor();
  const signatures = value ?? [];
  const contentHash = useEditorState(
    () => signatures.length > 0 && calculateContentHash(form, getValues(), fieldPath),
  );

  const openPad = replacedId =>
    navigation.navigate('Signature', { draftId, fieldPath, replacedId });

  async function removeSignature({ id, signing }) {
    const isConfirmed = await confirm({
      title: t('signature.removeTitle'),
      message: t('signature.removeMessage', { name: signing.signerName }),
      confirmLabel: t('signature.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onEdits([{ fieldPath: joinFieldPath(fieldPath, id), value: null }]);
    }
  }

  function renderSignature(signature) {
    const { signerId, contentHash: signedHash } = signature.signing;
    const isOutdated = signedHash !== contentHash;
    const canChange = !isReadOnly && (principal.type !== 'guest' || signerId === principal.userId);
    const removeButton = canChange && (
      <IconButton
        icon="trash-outline"
        size={20}
        label={t('signature.remove')}
        onPress={() => removeSignature(signature)}
      />
    );
    return (
      <Fragment key={signature.id}>
        <SignatureView
          scope={{ principal, draftId }}
          attachment={signature}
          action={removeButton}
        />
        {isOutdated && <InlineMessage message={t('signature.outdated')} />}
        {isOutdated && canChange && (
          <Button
            variant="tinted"
            icon="pencil"
            label={t('signature.signAgain')}
            onPress={() => openPad(signature.id)}
          />
        )}
      </Fragment>
    );
  }

  return (
    <>
      {signatures.map(renderSignature)}
      {isReadOnly && signatures.length === 0 && (
        <Text variant="secondary">{t('signature.empty')}</Text>
      )}
      {!isReadOnly && signatures.length < (field.maxCount ?? 1) && (
        <Button
          variant="tinted"
          icon="pencil"
          label={t('signature.sign')}
          onPress={() => openPad()}
        />
      )}
      <UploadNotice field={field} fieldPath={fieldPath} attachments={signatures} />
    </>
  );
}
