import { MAX_GUEST_NAME_LENGTH } from '@constata/core';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Button,
  Card,
  Header,
  InlineMessage,
  Introduction,
  ListRow,
  Screen,
  Text,
  TextField,
} from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccount } from '../../store/accountSlice';
import { CodeInput } from './CodeInput';
import { useJoinForm } from './useJoinForm';

/** Route params: optionally the `instanceHost` and `code` of a scanned or opened link. */
export function JoinSessionScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('live', { keyPrefix: 'join' });
  const { instance, member } = useSelector(selectAccount);
  const { fields, errors, isSubmitting, isMember, submitForm } = useJoinForm(params);
  const getErrorText = error => error && t([`errors.${error.type}`, 'errors.unknown']);
  const getErrorHint = error => t([`hints.${error.type}`, 'hints.unknown']);

  function changeCode({ code, instanceHost }) {
    fields.code.onChange(code);
    if (instanceHost) {
      fields.address.onChange(instanceHost);
    }
  }

  const footer = (
    <>
      {errors.root && (
        <InlineMessage message={`${getErrorText(errors.root)}. ${getErrorHint(errors.root)}`} />
      )}
      <Button label={t('submit')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      background="card"
      header={<Header title={t('header')} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Introduction icon="people-outline" title={t('title')} lead={t('lead')} />
      <CodeInput
        ref={fields.code.ref}
        aria-label={t('code')}
        code={fields.code.value}
        hasError={Boolean(errors.code)}
        enterKeyHint="go"
        onChange={changeCode}
        onSubmitEditing={submitForm}
      />
      {errors.code && <InlineMessage message={getErrorText(errors.code)} />}
      {errors.code && errors.code.type !== 'incompleteCode' && (
        <Text variant="secondary">{getErrorHint(errors.code)}</Text>
      )}
      {isMember ? (
        <Card isPadded={false} style={styles.group}>
          <ListRow
            title={member.displayName}
            subtitle={t('asMember', { name: instance.name })}
            leading={<Avatar name={member.displayName} />}
          />
        </Card>
      ) : (
        <>
          <TextField
            ref={fields.displayName.ref}
            label={t('name')}
            hint={t('nameHint')}
            value={fields.displayName.value}
            error={getErrorText(errors.displayName)}
            maxLength={MAX_GUEST_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            enterKeyHint="go"
            style={styles.group}
            onChangeText={fields.displayName.onChange}
            onSubmitEditing={submitForm}
          />
          <TextField
            ref={fields.address.ref}
            label={t('address')}
            hint={t('addressHint')}
            value={fields.address.value}
            error={getErrorText(errors.address)}
            inputMode="url"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            style={styles.group}
            onChangeText={fields.address.onChange}
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <Button
        label={t('scan')}
        icon="scan-outline"
        variant="outline"
        style={styles.scanButton}
        onPress={() => navigation.replace('Scanner')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  group: { marginTop: 6 },
  scanButton: { marginTop: 'auto' },
});
