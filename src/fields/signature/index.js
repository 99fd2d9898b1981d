import { SignatureEditor } from './SignatureEditor';

export const signatureFieldTypes = {
  signature: { icon: 'pencil-outline', Editor: SignatureEditor },
};
