import { guestNameSchema, isSessionCode, SESSION_CODE_LENGTH } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectAccount } from '../../store/accountSlice';

const FIELD_NAMES_BY_ERROR_CODE = {
  invalidSessionCode: 'code',
  sessionEnded: 'code',
  invalidAddress: 'address',
  instanceNotFound: 'address',
};

const CODE_RULES = {
  validate: {
    incompleteCode: code => code.length === SESSION_CODE_LENGTH,
    invalidSessionCode: code => isSessionCode(code),
  },
};
const ADDRESS_RULES = { validate: { missingAddress: text => text.trim() !== '' } };

/** The state of the Join screen. The `type` of each error is a key of `live:join.errors`. */
export function useJoinForm(params) {
  const navigation = useNavigation();
  const { instances, liveSessions } = useServices();
  const { instance, member } = useSelector(selectAccount);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: {
      code: params.code ?? '',
      displayName: member?.displayName ?? '',
      address: params.instanceHost ?? instance?.host ?? '',
    },
  });
  const isMemberAddress = address => Boolean(member) && address === instance.host;
  const hasName = (name, { address }) =>
    isMemberAddress(address) || guestNameSchema.safeParse(name).success;
  const nameRules = { validate: { missingName: hasName } };
  const fields = {
    code: useController({ control, name: 'code', rules: CODE_RULES }).field,
    displayName: useController({ control, name: 'displayName', rules: nameRules }).field,
    address: useController({ control, name: 'address', rules: ADDRESS_RULES }).field,
  };

  async function joinSession({ code, displayName, address }) {
    try {
      const { host } = isMemberAddress(address) ? instance : await instances.findInstance(address);
      const draftId = await liveSessions.joinSession({ instanceHost: host, code, displayName });
      if (navigation.isFocused()) {
        const [homeRoute] = navigation.getState().routes;
        navigation.reset({ routes: [homeRoute, { name: 'FormFill', params: { draftId } }] });
      }
    } catch (error) {
      const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code] ?? 'root';
      setError(fieldName, { type: error.code ?? 'unknown' }, { shouldFocus: true });
    }
  }

  return {
    fields,
    errors: formState.errors,
    isSubmitting: formState.isSubmitting,
    isMember: isMemberAddress(fields.address.value),
    submitForm: handleSubmit(joinSession),
  };
}
