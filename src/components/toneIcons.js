/** The default icon of each tone, so that colour is never the only signal. */
export const TONE_ICONS = {
  primary: 'information-circle',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};
