import { LANGUAGES } from '@constata/core';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { AnswerInput } from './AnswerInput';

function convertToValue(text, parseText, language) {
  if (text.trim() === '') {
    return null;
  }
  const { isValid, value, errorCode } = parseText(text, language);
  return isValid ? value : { rawText: text, errorCode };
}

// The text may have been typed in another language: before a switch, or by another participant.
function listCandidates(rawText, parseText) {
  return LANGUAGES.map(language => parseText(rawText, language).candidates).find(Boolean) ?? [];
}

/**
 * The input of a number or date. Text that `parseText` rejects is stored as `{ rawText, errorCode }`;
 * if it has two readings, each is offered as a button labelled by `formatCandidate`.
 */
export function ParsedInput({
  value,
  parseText,
  formatValue,
  formatCandidate,
  isReadOnly,
  onChange,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('fields');
  // The user's spelling is shown until the input is left or the value changes by other means.
  const [typedInput, setTypedInput] = useState(null);

  function getShownText() {
    if (typedInput && isEqual(typedInput.value, value)) {
      return typedInput.text;
    }
    return value === null ? '' : (value.rawText ?? formatValue(value));
  }

  function handleChangeText(text) {
    const nextValue = convertToValue(text, parseText, i18n.language);
    setTypedInput({ text, value: nextValue });
    if (!isEqual(nextValue, value)) {
      onChange(nextValue);
    }
  }

  function handleBlur() {
    setTypedInput(null);
    onBlur();
  }

  const candidates = value?.rawText && !isReadOnly ? listCandidates(value.rawText, parseText) : [];

  return (
    <>
      <AnswerInput
        value={getShownText()}
        autoCorrect={false}
        enterKeyHint="done"
        isReadOnly={isReadOnly}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        {...inputProps}
      />
      {candidates.length > 0 && (
        <View aria-live="polite" style={styles.candidates}>
          <Text variant="secondary" style={styles.question}>
            {t('whichReading')}
          </Text>
          {candidates.map(candidate => (
            <Button
              key={candidate}
              label={formatCandidate(candidate)}
              variant="tinted"
              isCompact
              style={styles.candidate}
              onPress={() => onChange(candidate)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  candidates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  question: { width: '100%' },
  candidate: { flexGrow: 1, flexShrink: 1 },
}));
