import { LOOKUP_QUERY_LENGTH } from '@constata/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, InlineMessage, Spinner } from '../../components';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsOnline } from '../../store/connectivitySlice';
import { ClearButton } from '../ClearButton';
import { PickedValue } from '../PickedValue';
import { AnswerInput } from '../text/AnswerInput';
import { LookupStatus } from './LookupStatus';
import { SuggestionList } from './SuggestionList';

function hasQueryLength(text) {
  const { length } = text.trim();
  return length >= LOOKUP_QUERY_LENGTH.min && length <= LOOKUP_QUERY_LENGTH.max;
}

function useDirectorySearch(directory, query) {
  const { i18n } = useTranslation();
  const { lookups } = useServices();
  const { principal } = useDraftEditor();
  return useDebouncedSearch(query, (text, signal) =>
    lookups.searchDirectory(principal, { directory, query: text, language: i18n.language, signal }),
  );
}

/**
 * An input with suggestions from `directory`. Typed text is the value, flagged as unverified, until
 * a record is picked. `describeRecord` returns `{ title, subtitle, badge?, editText, editLabel? }`:
 * the input shows `editText` when a picked record is edited, and `editLabel` adds a button for it.
 * `isSearchable` and `typingError` describe the typed text.
 */
export function LookupEditor({
  directory,
  describeRecord,
  isSearchable = true,
  typingError,
  label,
  value,
  isReadOnly,
  hasError,
  onChange,
  onFocus,
  onBlur,
}) {
  const { t } = useTranslation('swiss');
  const isOnline = useSelector(selectIsOnline);
  const [isEditing, setIsEditing] = useState(false);
  // Only this user's focus or typing starts a search: not a restored draft or another participant.
  // The suggestions outlast the focus, since closing the keyboard is how to see them all.
  const [queryText, setQueryText] = useState(null);

  const record = value && !value.isUnverified ? describeRecord(value) : null;
  const text = record?.editText ?? value?.text ?? '';
  const isSearching =
    queryText === text && isSearchable && hasQueryLength(text) && isOnline && !isReadOnly;
  const search = useDirectorySearch(directory, isSearching ? text.trim() : null);
  const suggestions = search.reply?.results ?? [];
  const isInvalid = hasError || Boolean(typingError);

  function changeText(nextText) {
    setQueryText(nextText);
    onChange(nextText.trim() === '' ? null : { text: nextText, isUnverified: true });
  }

  function startEditing() {
    setIsEditing(true);
    setQueryText(value?.text ?? null);
    onFocus();
  }

  function stopEditing() {
    setIsEditing(false);
    onBlur();
  }

  function closeSuggestions() {
    Keyboard.dismiss();
    setQueryText(null);
    stopEditing();
  }

  function pickRecord(pickedRecord) {
    onChange(pickedRecord);
    closeSuggestions();
  }

  function pickExactMatch() {
    const matches = suggestions.filter(suggestion => describeRecord(suggestion).editText === text);
    if (matches.length === 1) {
      pickRecord(matches[0]);
    }
  }

  if (record && !isEditing) {
    return (
      <>
        <PickedValue
          label={label}
          title={record.title}
          subtitle={[record.subtitle, record.badge].filter(Boolean).join(' · ')}
          clearLabel={t('clear', { label })}
          isReadOnly={isReadOnly}
          onPress={startEditing}
          onClear={() => changeText('')}
        />
        <InlineMessage tone="success" message={t(`${directory}.verified`)} />
        {Boolean(record.editLabel) && !isReadOnly && (
          <Button
            label={record.editLabel}
            icon="add"
            variant="tinted"
            isCompact
            onPress={startEditing}
          />
        )}
      </>
    );
  }

  return (
    <>
      <AnswerInput
        aria-label={label}
        placeholder={isReadOnly ? undefined : t(`${directory}.placeholder`)}
        value={text}
        autoFocus={isEditing}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        isReadOnly={isReadOnly}
        hasError={isInvalid}
        trailing={
          search.isLoading ? (
            <Spinner />
          ) : (
            text !== '' &&
            !isReadOnly && (
              <ClearButton label={t('clear', { label })} onPress={() => changeText('')} />
            )
          )
        }
        onChangeText={changeText}
        onSubmitEditing={pickExactMatch}
        onFocus={startEditing}
        onBlur={stopEditing}
      />
      {suggestions.length > 0 && (
        <>
          <SuggestionList
            records={suggestions}
            query={text}
            describeRecord={describeRecord}
            onPick={pickRecord}
          />
          <Button label={t('keepText')} variant="text" isCompact onPress={closeSuggestions} />
        </>
      )}
      {Boolean(typingError) && !hasError && <InlineMessage message={typingError} />}
      {!isReadOnly && isSearchable && (
        <LookupStatus
          directory={directory}
          search={search}
          isOnline={isOnline}
          hasText={text !== ''}
        />
      )}
      {value?.isUnverified && !isInvalid && !isEditing && (
        <InlineMessage tone="warning" icon="help-circle" message={t('unverified')} />
      )}
    </>
  );
}
