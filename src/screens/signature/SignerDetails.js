import { getCoveredValues, listAnswers, listAttachments } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, Card, ListRow, TextField } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccount } from '../../store/accountSlice';
import { makeStyles } from '../../theme/makeStyles';

const MAX_NAME_LENGTH = 100;

function countCoveredAnswers({ form, getValues }, signaturePath) {
  const values = getCoveredValues(form, getValues(), signaturePath);
  return {
    answerCount: listAnswers(form, values).filter(({ field }) => field.type !== 'table').length,
    photoCount: listAttachments(form, values).filter(({ field }) => field.type === 'photo').length,
  };
}

/** The link to the answers that the signature covers, and the signer's name. */
export function SignerDetails({
  signaturePath,
  hasUnreviewedChanges,
  name,
  isNameMissing,
  onNameChange,
}) {
  const styles = useStyles();
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { draftId, principal } = useDraftEditor();
  const { member } = useSelector(selectAccount);
  const { answerCount, photoCount } = useEditorState(editor =>
    countCoveredAnswers(editor, signaturePath),
  );

  const counts = [
    t('answerCount', { count: answerCount }),
    photoCount > 0 && t('photoCount', { count: photoCount }),
  ];
  const ownNameButton = principal.type === 'member' && member && name === '' && (
    <Button
      variant="text"
      isCompact
      label={t('pad.useOwnName')}
      onPress={() => onNameChange(member.displayName)}
    />
  );
  return (
    <>
      <Card isPadded={false} hasError={hasUnreviewedChanges}>
        <ListRow
          icon={hasUnreviewedChanges ? 'alert-circle-outline' : 'reader-outline'}
          tone={hasUnreviewedChanges ? 'error' : 'primary'}
          title={t('pad.review')}
          subtitle={hasUnreviewedChanges ? t('pad.changed') : counts.filter(Boolean).join(' · ')}
          aria-live="polite"
          onPress={() => navigation.navigate('Review', { draftId, signaturePath })}
        />
      </Card>
      <TextField
        label={t('pad.name')}
        boxStyle={styles.nameBox}
        value={name}
        error={isNameMissing ? t('pad.nameRequired') : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={ownNameButton}
        onChangeText={onNameChange}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  nameBox: { borderColor: colors.border, backgroundColor: colors.card },
}));
