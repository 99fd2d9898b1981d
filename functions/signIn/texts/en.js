export const getEnglishTexts = ({ minPasswordLength, lockoutMinutes }) => ({
  labels: {
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    passwordConfirmation: 'Repeat password',
    code: '6-digit code',
    recoveryCode: 'Recovery code',
    confirm: 'Confirm',
  },
  errors: {
    wrongPassword: 'The email or password is incorrect.',
    wrongCode: 'This code is incorrect or already used. Enter the next code from your app.',
    wrongRecoveryCode: 'This recovery code is incorrect or already used.',
    rateLimited: `Too many attempts. Try again in ${lockoutMinutes} minutes.`,
    signInExpired: 'The sign-in took too long. Please start again.',
    passwordTooShort: `Use at least ${minPasswordLength} characters.`,
    passwordMismatch: 'The two passwords differ. Enter them again.',
  },
  pages: {
    password: {
      title: 'Sign in',
      lead: 'Use the account that your organisation created for you.',
      submit: 'Sign in',
      hint: 'Forgot your password? Ask your administrator for a new link.',
    },
    secondFactor: {
      title: 'Enter your code',
      lead: 'Open your authenticator app and enter the code for this workspace.',
      alternative: 'Use a recovery code',
    },
    recoveryCode: {
      title: 'Recover access',
      lead: 'Enter one of the recovery codes that you saved. Each works once.',
      alternative: 'Use the authenticator app',
      hint: 'No codes left? Ask your administrator for a new link.',
    },
    enrolment: {
      title: 'Set up your second factor',
      lead: 'From now on you sign in with your password and a code from an authenticator app.',
      addAccount: '1. Add your account',
      openAuthenticator: 'Open authenticator app',
      hint: 'Or scan the QR code or enter the key in the app.',
      qrCode: 'QR code for the authenticator app',
      enterCode: '2. Enter the code from the app',
    },
    recoveryCodeList: {
      title: 'Save these codes',
      lead: 'If you lose your authenticator app, each recovery code signs you in once.',
      warning: 'They are shown only now. Keep them in a safe place other than this phone.',
      submit: 'I have saved the codes',
      nextStep: 'Then open Constata and sign in.',
    },
    newPassword: {
      title: 'Choose your password',
      lead: `It needs ${minPasswordLength} characters or more. A few unrelated words work well.`,
      submit: 'Save password',
    },
    passwordSaved: {
      title: 'Password saved',
      lead: 'Open Constata on your phone, connect to this workspace address and sign in.',
    },
    linkExpired: {
      title: 'This link no longer works',
      lead: 'It has been used or has expired. Ask your administrator for a new link.',
    },
    invalidRequest: {
      title: 'Start in the app',
      lead: 'This page works only when Constata opens it. Open the app and sign in there.',
    },
  },
});
