import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Button, Header, Introduction, Screen, Text, TextField } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccount } from '../../store/accountSlice';

export function InstanceEntryScreen({ navigation }) {
  const { t } = useTranslation('account', { keyPrefix: 'instanceEntry' });
  const { instances } = useServices();
  const previousHost = useSelector(selectAccount).instance?.host;
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { address: previousHost ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'address',
    rules: { validate: { missingAddress: text => text.trim() !== '' } },
  });
  const errorCode = fieldState.error?.type;
  const errorTitle = errorCode && t([`errors.${errorCode}.title`, 'errors.unknown.title']);
  const hint = errorCode ? t([`errors.${errorCode}.hint`, 'errors.unknown.hint']) : t('hint');

  const submitAddress = handleSubmit(async ({ address }) => {
    try {
      const instance = await instances.findInstance(address);
      if (navigation.isFocused()) {
        navigation.navigate('SignIn', { instance });
      }
    } catch (error) {
      setError('address', { type: error.code ?? 'unknown' });
    }
  });

  return (
    <Screen
      background="card"
      header={<Header title={t('header')} />}
      footer={
        <Button label={t('continue')} isLoading={formState.isSubmitting} onPress={submitAddress} />
      }
    >
      <Introduction icon="business-outline" title={t('title')} lead={t('lead')} />
      <TextField
        ref={field.ref}
        label={t('address')}
        placeholder={t('placeholder')}
        icon="globe-outline"
        value={field.value}
        error={errorTitle}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={submitAddress}
      />
      <Text variant="secondary">{hint}</Text>
    </Screen>
  );
}
