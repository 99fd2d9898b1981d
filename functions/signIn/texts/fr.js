export const getFrenchTexts = ({ minPasswordLength, lockoutMinutes }) => ({
  labels: {
    email: 'E-mail',
    password: 'Mot de passe',
    newPassword: 'Nouveau mot de passe',
    passwordConfirmation: 'Répéter le mot de passe',
    code: 'Code à 6 chiffres',
    recoveryCode: 'Code de secours',
    confirm: 'Confirmer',
  },
  errors: {
    wrongPassword: 'L’e-mail ou le mot de passe est incorrect.',
    wrongCode:
      'Ce code est incorrect ou déjà utilisé. Saisissez le prochain code de l’application.',
    wrongRecoveryCode: 'Ce code de secours est incorrect ou déjà utilisé.',
    rateLimited: `Trop de tentatives. Réessayez dans ${lockoutMinutes} minutes.`,
    signInExpired: 'La connexion a pris trop de temps. Veuillez recommencer.',
    passwordTooShort: `Utilisez au moins ${minPasswordLength} caractères.`,
    passwordMismatch: 'Les deux mots de passe diffèrent. Saisissez-les à nouveau.',
  },
  pages: {
    password: {
      title: 'Connexion',
      lead: 'Utilisez le compte que votre organisation a créé pour vous.',
      submit: 'Se connecter',
      hint: 'Mot de passe oublié\u00a0? Demandez un nouveau lien à votre administrateur.',
    },
    secondFactor: {
      title: 'Saisissez votre code',
      lead: 'Ouvrez votre application d’authentification et saisissez le code de cet espace de travail.',
      alternative: 'Utiliser un code de secours',
    },
    recoveryCode: {
      title: 'Récupérer l’accès',
      lead: 'Saisissez l’un des codes de secours que vous avez conservés. Chacun sert une fois.',
      alternative: 'Utiliser l’application',
      hint: 'Plus de codes\u00a0? Demandez un nouveau lien à votre administrateur.',
    },
    enrolment: {
      title: 'Configurez votre second facteur',
      lead: 'Vous vous connectez désormais avec votre mot de passe et le code d’une application d’authentification.',
      addAccount: '1. Ajoutez votre compte',
      openAuthenticator: 'Ouvrir l’application d’authentification',
      hint: 'Vous pouvez aussi scanner le code QR ou saisir la clé dans l’application.',
      qrCode: 'Code QR pour l’application d’authentification',
      enterCode: '2. Saisissez le code affiché',
    },
    recoveryCodeList: {
      title: 'Conservez ces codes',
      lead: 'Sans votre application d’authentification, chaque code de secours vous connecte une fois.',
      warning:
        'Ils ne sont affichés que maintenant. Gardez-les en lieu sûr, ailleurs que sur ce téléphone.',
      submit: 'J’ai conservé les codes',
      nextStep: 'Ouvrez ensuite Constata et connectez-vous.',
    },
    newPassword: {
      title: 'Choisissez votre mot de passe',
      lead: `Il doit compter au moins ${minPasswordLength} caractères. Quelques mots sans rapport conviennent bien.`,
      submit: 'Enregistrer le mot de passe',
    },
    passwordSaved: {
      title: 'Mot de passe enregistré',
      lead: 'Ouvrez Constata sur votre téléphone, saisissez cette adresse et connectez-vous.',
    },
    linkExpired: {
      title: 'Ce lien n’est plus valable',
      lead: 'Il a déjà été utilisé ou a expiré. Demandez un nouveau lien à votre administrateur.',
    },
    invalidRequest: {
      title: 'Commencez dans l’application',
      lead: 'Cette page ne fonctionne que si Constata l’ouvre. Connectez-vous depuis l’application.',
    },
  },
});
