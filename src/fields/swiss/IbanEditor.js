import { createIbanValue, formatIban, normalizeIban, validateIban } from '@constata/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineMessage, Text } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { AnswerInput } from '../text/AnswerInput';

function formatTypedIban(text) {
  return formatIban(normalizeIban(text));
}

function useBanks() {
  const { lookups } = useServices();
  const { principal } = useDraftEditor();
  const [banksByIid, setBanksByIid] = useState({});
  useEffect(() => {
    lookups.getBanks(principal).then(setBanksByIid);
  }, [lookups, principal]);
  return banksByIid;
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
  const banksByIid = useBanks();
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
        onChangeText={text => onChange(createIbanValue(text, banksByIid))}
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
