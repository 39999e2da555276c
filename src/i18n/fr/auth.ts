import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  tagline: 'Chaque traceur validé avant de repartir',
  features: {
    guides: 'Pose guidée',
    diagnostics: 'Diagnostic en direct',
    offline: 'Même sans réseau',
  },
  email: 'E-mail',
  emailRequired: 'Saisissez votre adresse e-mail.',
  emailInvalid: 'Cette adresse e-mail semble incorrecte.',
  password: 'Mot de passe',
  passwordRequired: 'Saisissez votre mot de passe.',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  forgotPassword: 'Mot de passe oublié ? Contactez votre bureau.',
  signIn: 'Se connecter',
  expired: {
    header: 'Se reconnecter',
    title: 'Votre session a expiré',
    message:
      'Votre travail est conservé sur ce téléphone. Saisissez votre mot de passe pour reprendre la synchronisation.',
  },
  selfInstallDisabled: {
    title: 'Auto-installation non activée',
    message:
      'Demandez à votre fournisseur de l’activer sur votre compte ou d’envoyer un technicien.',
    checkAgain: 'Vérifier à nouveau',
    stillDisabled: 'Elle n’est pas encore activée.',
  },
};
