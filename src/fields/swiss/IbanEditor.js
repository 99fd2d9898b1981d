import { createIbanValue, formatIban, normalizeIban, validateIban } from '@constata/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineMessage, Text } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { AnswerInput } from '../text/AnswerInput';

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
  const isInvalid = !validation.isValid && validation.errorCode !== 'ibanIncomplete';

  return (
    <>
      <AnswerInput
        aria-label={label}
        placeholder={isReadOnly ? undefined : t('iban.placeholder')}
        value={formatIban(validation.iban)}
        formatText={formatTypedIban}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        inputStyle={styles.input}
        isReadOnly={isReadOnly}
        hasError={hasError || isInvalid}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {!hasError && <IbanStatus value={value} validation={validation} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
  // Aligns with the text of the message above it.
  bic: { marginTop: -8, marginLeft: 22 },
});
