import { createIbanValue, formatIban, normalizeIban, validateIban } from '@constata/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { InlineMessage, Text } from '../../components';
import { CODE_KEYBOARD_TYPE } from '../../components/keyboardTypes';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { AnswerInput } from '../text/AnswerInput';

const NARROW_WINDOW_WIDTH = 360;
const CHARACTER_WIDTH_EM = 0.6;
const PAGE_CARD_AND_INPUT_PADDING = 92;

/** Returns the `fontSize` at which a Swiss IBAN fits the input, and whether `text` overflows it. */
function useTextFit(text) {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = width < NARROW_WINDOW_WIDTH ? 14 : 16;
  const textWidth = text.length * CHARACTER_WIDTH_EM * fontSize * fontScale;
  return { fontSize, isOverflowing: textWidth > width - PAGE_CARD_AND_INPUT_PADDING };
}

function formatTypedIban(text) {
  return formatIban(normalizeIban(text));
}

/** Returns the input's change handler, which stores the IBAN together with its bank. */
function useIbanChangeHandler(value, onChange) {
  const { lookups } = useServices();
  const { principal } = useDraftEditor();
  const banksRef = useRef({});
  const hasTypedRef = useRef(false);

  // An IBAN that was entered before the table arrived gets its bank now.
  const receiveBanks = useEffectEvent(banksByIid => {
    banksRef.current = banksByIid;
    const completedValue = createIbanValue(value?.iban ?? '', banksByIid);
    if (hasTypedRef.current && completedValue?.bankName) {
      onChange(completedValue);
    }
  });

  useEffect(() => {
    let isMounted = true;
    lookups.getBanks(principal).then(banksByIid => isMounted && receiveBanks(banksByIid));
    return () => {
      isMounted = false;
    };
  }, [lookups, principal]);

  return function changeText(text) {
    hasTypedRef.current = true;
    onChange(createIbanValue(text, banksRef.current));
  };
}

function IbanStatus({ value, validation }) {
  const { t } = useTranslation('swiss');
  const { iban, isValid, errorCode, expectedLength } = validation;

  if (isValid) {
    const bankName = value.bankName ?? t('iban.bankUnknown');
    return (
      <>
        <InlineMessage tone="success" message={t('iban.valid', { bankName })} />
        {Boolean(value.bic) && (
          <Text variant="caption" style={styles.bic}>
            {t('iban.bic', { bic: value.bic })}
          </Text>
        )}
      </>
    );
  }
  if (errorCode !== 'ibanIncomplete') {
    return <InlineMessage message={t(`errors.${errorCode}`)} />;
  }
  return (
    expectedLength !== null && (
      <Text variant="secondary" isTabular>
        {t('iban.progress', { length: iban.length, expectedLength })}
      </Text>
    )
  );
}

export function IbanEditor({ label, value, isReadOnly, hasError, onChange, onFocus, onBlur }) {
  const { t } = useTranslation('swiss');
  const changeText = useIbanChangeHandler(value, onChange);
  const validation = validateIban(value?.iban ?? '');
  const text = formatIban(validation.iban);
  const { fontSize, isOverflowing } = useTextFit(text);
  const isInvalid = !validation.isValid && validation.errorCode !== 'ibanIncomplete';

  return (
    <>
      <AnswerInput
        aria-label={label}
        placeholder={isReadOnly ? undefined : t('iban.placeholder')}
        value={text}
        formatText={formatTypedIban}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={CODE_KEYBOARD_TYPE}
        enterKeyHint="done"
        inputStyle={[styles.input, { fontSize }]}
        isReadOnly={isReadOnly}
        hasError={hasError || isInvalid}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {isOverflowing && (
        <Text aria-hidden variant="secondary" isTabular>
          {text}
        </Text>
      )}
      {!hasError && <IbanStatus value={value} validation={validation} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
  // Aligns with the text of the message above it.
  bic: { marginTop: -8, marginLeft: 22 },
});
