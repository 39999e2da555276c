import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  cancel: 'Annuler',
  clearSearch: 'Effacer la recherche',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  goBack: 'Écran précédent',
  loadError: 'Chargement impossible',
  loading: 'Chargement',
  noMatch: 'Aucun résultat',
  openSettings: 'Ouvrir les réglages',
  remove: 'Retirer',
  retry: 'Réessayer',
  save: 'Enregistrer',
  search: 'Rechercher',
  unknownError: 'Une erreur est survenue. Votre travail enregistré est conservé. Réessayez.',
  day: { today: 'Aujourd’hui', tomorrow: 'Demain', yesterday: 'Hier' },
  size: { kilobytes: '{{value}} Ko', megabytes: '{{value}} Mo', gigabytes: '{{value}} Go' },
  discard: {
    title: 'Abandonner la saisie ?',
    message: 'Elle n’a pas été enregistrée.',
    cancel: 'Reprendre',
    confirm: 'Abandonner',
  },
  notFound: {
    title: 'Introuvable sur ce téléphone',
    message:
      'Le bureau a peut-être réattribué ou supprimé cet élément. Revenez à l’écran précédent.',
  },
  status: {
    open: 'À faire',
    in_progress: 'En cours',
    completed: 'Clôturée',
    synced: 'Synchronisée',
    sync_error: 'Échec synchro',
    cancelled: 'Annulée',
    not_completed: 'Non réalisée',
    awaiting_diagnostics: 'Diagnostic en attente',
  },
  tabs: {
    WorkOrders: 'Planning',
    Devices: 'Traceurs',
    Reports: 'Rapports',
    Settings: 'Réglages',
    newOrder: 'Nouvelle intervention',
  },
};
