import type { reports as source } from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof source> = {
  title: 'Rapports',
  searchPlaceholder: 'Immat., société ou numéro',
  empty: {
    title: 'Aucun rapport',
    message: 'Clôturez une intervention : son rapport apparaîtra ici, prêt à ouvrir ou à partager.',
    action: 'Voir le planning',
  },
  noMatch: {
    title: 'Aucun rapport trouvé',
    message: 'Vérifiez l’orthographe, ou cherchez par immatriculation, société ou numéro.',
  },
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  availableOffline: 'Disponible hors ligne',
  upload: {
    progressLabel: 'Fichiers envoyés',
    running: 'Envoi du fichier {{index}} sur {{total}}. Le rapport suivra.',
    pending: 'À synchroniser. Le rapport suivra.',
    offline: 'Envoi au retour du réseau.',
    error: 'Échec de la synchro. Touchez pour savoir quoi faire.',
  },
  open: 'Ouvrir',
  openLabel: 'Ouvrir le rapport',
  downloading: 'Chargement',
  share: 'Partager',
  shareLabel: 'Partager le rapport',
  sheet: {
    title: 'Exporter le rapport',
    message:
      'Envoyez le PDF seul, ou cochez des pièces jointes pour tout envoyer dans un fichier ZIP.',
    messageWithoutAttachments: 'Cette intervention n’a ni photo ni document à joindre au PDF.',
    groups: { photos: 'Photos', internalPhotos: 'Réservées au bureau', documents: 'Documents' },
    selectAll: 'Tout cocher',
    selectNone: 'Tout décocher',
    internalWarning: 'Le rapport les exclut, car elles montrent où le traceur est caché.',
    sharePdf: 'Partager le PDF',
    shareZip: 'Partager ({{count}})',
    notDownloaded: 'À télécharger',
  },
};
