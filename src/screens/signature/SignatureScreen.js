import { getStrokeBounds, resolveFieldPath } from '@constata/core';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Header, Screen, showToast, useConfirm } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraftProperty } from '../../hooks/useDraftProperty';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { SignaturePad } from './SignaturePad';
import { SignerDetails } from './SignerDetails';
import { useSigning } from './useSigning';

// A stray touch is not a signature.
const MIN_SIGNATURE_SIZE = 20;

/** Route params: `draftId`, `fieldPath` and optionally the `replacedId` of an outdated signature. */
export function SignatureScreen({ navigation, route }) {
  const { fieldPath } = route.params;
  const styles = useStyles();
  const { t } = useTranslation('review');
  const localizeText = useLocalizeText();
  const confirm = useConfirm();
  const windowSize = useWindowDimensions();
  const { logger } = useServices().adapters;
  const { form } = useDraftEditor();
  const draftTitle = useDraftProperty('title');
  const { defaultName, hasUnreviewedChanges, saveSignature } = useSigning(route.params);
  const padRef = useRef(null);
  const [strokes, setStrokes] = useState([]);
  const [name, setName] = useState(defaultName);
  const [wasSavePressed, setWasSavePressed] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const bounds = getStrokeBounds(strokes);
  const isSigned = Math.max(bounds.width, bounds.height) >= MIN_SIGNATURE_SIZE;
  const signerName = name.trim();

  usePreventRemove(isSigned && !isSaving, async ({ data }) => {
    const question = {
      title: t('pad.discardTitle'),
      message: t('pad.discardMessage'),
      confirmLabel: t('pad.discard'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      navigation.dispatch(data.action);
    }
  });

  function addStroke(stroke) {
    Keyboard.dismiss();
    setStrokes(previousStrokes => [...previousStrokes, stroke]);
  }

  async function saveAndClose() {
    setWasSavePressed(true);
    if (!signerName) {
      return;
    }
    setIsSaving(true);
    try {
      if (await saveSignature(await padRef.current.captureImage(), signerName)) {
        navigation.goBack();
        return;
      }
    } catch (error) {
      logger.logError(error);
      showToast({ tone: 'error', message: t('pad.saveFailed') });
    }
    setIsSaving(false);
  }

  const isLandscape = windowSize.width > windowSize.height;
  const buttons = (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        icon="refresh"
        label={t('pad.clear')}
        isDisabled={strokes.length === 0 || isSaving}
        style={styles.button}
        onPress={() => setStrokes([])}
      />
      <Button
        icon="checkmark"
        label={t('common:save')}
        isLoading={isSaving}
        isDisabled={!isSigned || hasUnreviewedChanges}
        style={styles.button}
        onPress={saveAndClose}
      />
    </View>
  );
  const title = localizeText(resolveFieldPath(form, fieldPath).field.label);
  return (
    <Screen
      isScrollable={false}
      header={
        <Header variant="close" title={title} subtitle={draftTitle || localizeText(form.title)} />
      }
    >
      <SafeAreaView
        edges={['bottom']}
        style={[styles.content, isLandscape && styles.landscapeContent]}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          style={isLandscape ? styles.sideDetails : styles.topDetails}
          contentContainerStyle={styles.details}
        >
          <SignerDetails
            signaturePath={fieldPath}
            hasUnreviewedChanges={hasUnreviewedChanges}
            name={name}
            isNameMissing={wasSavePressed && !signerName}
            onNameChange={setName}
          />
          {isLandscape && buttons}
        </ScrollView>
        <SignaturePad ref={padRef} strokes={strokes} onStroke={addStroke} />
        {!isLandscape && buttons}
      </SafeAreaView>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  landscapeContent: { flexDirection: 'row-reverse' },
  topDetails: { flexGrow: 0, maxHeight: '45%' },
  sideDetails: { flexGrow: 0, width: 280 },
  details: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
