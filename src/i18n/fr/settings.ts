import type { settings as source } from '../en/settings';
import type { Translation } from '../translation';

const unsyncedMessage =
  'Tout reste sur ce téléphone et sera envoyé à votre prochaine connexion. D’ici là, le bureau n’y a pas accès.';

export const settings: Translation<typeof source> = {
  title: 'Réglages',
  syncDetails: 'Détails',
  version: 'FirstFix version {{version}}',
  storage: {
    title: 'Stockage',
    used: 'Utilisé : {{size}}',
    photoBytes: 'Photos',
    documentBytes: 'Documents',
    recordBytes: 'Données',
    freeUp: 'Libérer de l’espace',
    confirmTitle: 'Libérer {{size}} ?',
    confirmMessage:
      'Les photos, documents et rapports des interventions synchronisées seront retirés de ce téléphone. Le serveur les conserve, et ils se téléchargent de nouveau à l’ouverture. Les interventions non terminées gardent tous leurs fichiers.',
    confirm: 'Libérer',
    nothingToFree: 'Rien à libérer',
  },
  theme: { title: 'Thème', system: 'Auto', light: 'Clair', dark: 'Sombre' },
  language: { title: 'Langue', system: 'Auto' },
  password: {
    title: 'Changer de mot de passe',
    current: 'Mot de passe actuel',
    currentRequired: 'Saisissez votre mot de passe actuel.',
    new: 'Nouveau mot de passe',
    minLength: 'Au moins {{count}} caractères.',
    tooShort: 'Trop court. Utilisez au moins {{count}} caractères.',
    unchanged: 'Choisissez un mot de passe différent de l’actuel.',
    confirmation: 'Confirmez le nouveau mot de passe',
    mismatch: 'Les deux mots de passe sont différents.',
    otherPhones: 'Changer de mot de passe vous déconnecte de vos autres téléphones.',
    save: 'Enregistrer le mot de passe',
    changedTitle: 'Mot de passe modifié',
    changedMessage:
      'Votre session reste ouverte ici. Utilisez le nouveau mot de passe sur vos autres téléphones.',
  },
  signOut: {
    action: 'Déconnexion',
    title: 'Se déconnecter ?',
    message: 'Tout votre travail est synchronisé. Il vous faudra du réseau pour vous reconnecter.',
    unsyncedTitle_one: '{{count}} intervention non synchronisée',
    unsyncedTitle_other: '{{count}} interventions non synchronisées',
    unsyncedTitle_zero: 'Modifications non synchronisées',
    unsyncedMessage_one: unsyncedMessage,
    unsyncedMessage_other: unsyncedMessage,
    moreCount: 'et {{count}} de plus',
    stillUnsynced: 'Tout n’a pas pu être envoyé. Consultez les détails de la synchronisation.',
  },
};
