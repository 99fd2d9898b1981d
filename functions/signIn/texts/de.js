export const getGermanTexts = ({ minPasswordLength, lockoutMinutes }) => ({
  labels: {
    email: 'E-Mail',
    password: 'Passwort',
    newPassword: 'Neues Passwort',
    passwordConfirmation: 'Passwort wiederholen',
    code: '6-stelliger Code',
    recoveryCode: 'Notfallcode',
    confirm: 'Bestätigen',
  },
  errors: {
    wrongPassword: 'E-Mail oder Passwort ist falsch.',
    wrongCode: 'Der Code ist falsch oder schon verwendet. Geben Sie den nächsten Code der App ein.',
    wrongRecoveryCode: 'Dieser Notfallcode ist falsch oder schon verwendet.',
    rateLimited: `Zu viele Versuche. Versuchen Sie es in ${lockoutMinutes} Minuten erneut.`,
    signInExpired: 'Die Anmeldung hat zu lange gedauert. Bitte beginnen Sie nochmals.',
    passwordTooShort: `Verwenden Sie mindestens ${minPasswordLength} Zeichen.`,
    passwordMismatch: 'Die Passwörter stimmen nicht überein. Geben Sie beide nochmals ein.',
  },
  pages: {
    password: {
      title: 'Anmelden',
      lead: 'Verwenden Sie das Konto, das Ihre Organisation für Sie erstellt hat.',
      submit: 'Anmelden',
      hint: 'Passwort vergessen? Bitten Sie Ihre Administration um einen neuen Link.',
    },
    secondFactor: {
      title: 'Code eingeben',
      lead: 'Öffnen Sie Ihre Authenticator-App und geben Sie den Code für diesen Arbeitsbereich ein.',
      alternative: 'Notfallcode verwenden',
    },
    recoveryCode: {
      title: 'Zugang wiederherstellen',
      lead: 'Geben Sie einen Ihrer gespeicherten Notfallcodes ein. Jeder gilt einmal.',
      alternative: 'Authenticator-App verwenden',
      hint: 'Keine Codes mehr? Bitten Sie Ihre Administration um einen neuen Link.',
    },
    enrolment: {
      title: 'Zweiten Faktor einrichten',
      lead: 'Ab jetzt melden Sie sich mit Ihrem Passwort und einem Code aus einer Authenticator-App an.',
      addAccount: '1. Konto hinzufügen',
      openAuthenticator: 'Authenticator-App öffnen',
      hint: 'Oder scannen Sie den QR-Code oder geben Sie den Schlüssel in der App ein.',
      qrCode: 'QR-Code für die Authenticator-App',
      enterCode: '2. Code aus der App eingeben',
    },
    recoveryCodeList: {
      title: 'Notfallcodes sichern',
      lead: 'Ohne Ihre Authenticator-App können Sie sich mit jedem Notfallcode einmal anmelden.',
      warning:
        'Die Codes werden nur jetzt angezeigt. Bewahren Sie sie sicher und nicht auf diesem Telefon auf.',
      submit: 'Codes sind gesichert',
      nextStep: 'Öffnen Sie danach Constata und melden Sie sich an.',
    },
    newPassword: {
      title: 'Passwort wählen',
      lead: `Es braucht mindestens ${minPasswordLength} Zeichen. Gut eignen sich mehrere Wörter ohne Zusammenhang.`,
      submit: 'Passwort speichern',
    },
    passwordSaved: {
      title: 'Passwort gespeichert',
      lead: 'Öffnen Sie Constata auf Ihrem Telefon, geben Sie diese Adresse ein und melden Sie sich an.',
    },
    linkExpired: {
      title: 'Dieser Link gilt nicht mehr',
      lead: 'Er wurde schon verwendet oder ist abgelaufen. Bitten Sie Ihre Administration um einen neuen Link.',
    },
    invalidRequest: {
      title: 'Beginnen Sie in der App',
      lead: 'Diese Seite funktioniert nur, wenn Constata sie öffnet. Melden Sie sich in der App an.',
    },
  },
});
