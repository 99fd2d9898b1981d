export const getItalianTexts = ({ minPasswordLength, lockoutMinutes }) => ({
  labels: {
    email: 'E-mail',
    password: 'Password',
    newPassword: 'Nuova password',
    passwordConfirmation: 'Ripeta la password',
    code: 'Codice a 6 cifre',
    recoveryCode: 'Codice di recupero',
    confirm: 'Conferma',
  },
  errors: {
    wrongPassword: 'L’e-mail o la password non è corretta.',
    wrongCode: 'Il codice è errato o già usato. Inserisca il prossimo codice dell’app.',
    wrongRecoveryCode: 'Questo codice di recupero è errato o già usato.',
    rateLimited: `Troppi tentativi. Riprovi tra ${lockoutMinutes} minuti.`,
    signInExpired: 'L’accesso ha richiesto troppo tempo. Ricominci da capo.',
    passwordTooShort: `Usi almeno ${minPasswordLength} caratteri.`,
    passwordMismatch: 'Le due password non coincidono. Le inserisca di nuovo.',
  },
  pages: {
    password: {
      title: 'Accesso',
      lead: 'Usi l’account che la Sua organizzazione ha creato per Lei.',
      submit: 'Accedi',
      hint: 'Ha dimenticato la password? Chieda un nuovo link al Suo amministratore.',
    },
    secondFactor: {
      title: 'Inserisca il codice',
      lead: 'Apra l’app di autenticazione e inserisca il codice per questo spazio di lavoro.',
      alternative: 'Usa un codice di recupero',
    },
    recoveryCode: {
      title: 'Recuperi l’accesso',
      lead: 'Inserisca uno dei codici di recupero che ha salvato. Ognuno vale una volta.',
      alternative: 'Usa l’app di autenticazione',
      hint: 'Non ha più codici? Chieda un nuovo link al Suo amministratore.',
    },
    enrolment: {
      title: 'Configuri il secondo fattore',
      lead: 'D’ora in poi accederà con la password e un codice di un’app di autenticazione.',
      addAccount: '1. Aggiunga il Suo account',
      openAuthenticator: 'Apri l’app di autenticazione',
      hint: 'Oppure scansioni il codice QR o inserisca la chiave nell’app.',
      qrCode: 'Codice QR per l’app di autenticazione',
      enterCode: '2. Inserisca il codice dell’app',
    },
    recoveryCodeList: {
      title: 'Salvi questi codici',
      lead: 'Senza l’app di autenticazione, ogni codice di recupero permette di accedere una volta.',
      warning: 'Sono mostrati solo ora. Li conservi in un luogo sicuro, non su questo telefono.',
      submit: 'Ho salvato i codici',
      nextStep: 'Poi apra Constata e acceda.',
    },
    newPassword: {
      title: 'Scelga la password',
      lead: `Deve avere almeno ${minPasswordLength} caratteri. Vanno bene alcune parole senza legame tra loro.`,
      submit: 'Salva la password',
    },
    passwordSaved: {
      title: 'Password salvata',
      lead: 'Apra Constata sul telefono, inserisca questo indirizzo e acceda.',
    },
    linkExpired: {
      title: 'Questo link non è più valido',
      lead: 'È già stato usato o è scaduto. Chieda un nuovo link al Suo amministratore.',
    },
    invalidRequest: {
      title: 'Inizi dall’app',
      lead: 'Questa pagina funziona solo se viene aperta da Constata. Acceda dall’app.',
    },
  },
});
