import type { completion as source } from '../en/completion';
import type { Translation } from '../translation';

const noLocationHint = 'Clôture possible, signalée « sans position »';

export const completion: Translation<typeof source> = {
  title: 'Clôturer l’intervention',
  fixBlockers: 'Corrigez les points marqués d’une croix pour clôturer',
  totals: { steps: 'Étapes', checks: 'Contrôles', photos_one: 'Photo', photos_other: 'Photos' },
  steps: {
    incomplete_one: '{{count}} étape à compléter',
    incomplete_other: '{{count}} étapes à compléter',
    next: 'Reprendre à « {{title}} »',
  },
  device: {
    missing: 'Aucun traceur associé',
    missingHint: 'Ajoutez le traceur que vous avez posé',
  },
  diagnostics: {
    passed: 'Diagnostic réussi',
    minutesLeft: 'Reste {{minutes}} min',
    running: 'Nouveau diagnostic en cours',
    offline: 'Il faut du réseau pour le lancer',
    missing: {
      title: 'Diagnostic à faire',
      hint: 'Lancez-le pour prouver que le traceur fonctionne',
    },
    failed: { title: 'Diagnostic en échec', hint: 'Voyez quoi corriger, puis relancez-le' },
    stale: { title: 'Diagnostic à refaire', hint: 'Le traceur a été modifié depuis' },
    expired: { title: 'Diagnostic expiré', hint: 'Il date de plus de 30 minutes' },
  },
  firmware: {
    sufficient: 'Traceur associé, firmware OK',
    overridden: 'Firmware accepté par dérogation',
    tooOld: 'Firmware trop ancien',
    unknown: 'Firmware pas encore lu',
    technicianHint: 'Il faut au moins la version {{minFirmware}}, ou une dérogation',
    selfInstallerHint:
      'Il faut au moins la version {{minFirmware}}. Votre fournisseur peut vous aider.',
  },
  location: {
    locating: 'Recherche de votre position',
    located: 'Position trouvée',
    accuracy: '± {{meters}} m',
    undetermined: {
      title: 'Ajoutez votre position',
      hint: 'Le rapport indique le lieu de l’intervention',
      action: 'Autoriser',
    },
    denied: { title: 'Localisation désactivée', hint: noLocationHint, action: 'Réglages' },
    unavailable: { title: 'Position introuvable', hint: noLocationHint, action: 'Réessayer' },
  },
  commands: {
    title_one: '{{count}} commande en cours',
    title_other: '{{count}} commandes en cours',
    wait: 'Restez en ligne jusqu’à la réponse du traceur.',
    waitOrCancel: 'Attendez le traceur ou annulez les commandes en attente.',
    queued: 'En attente',
    sent: 'Envoyée',
    cancel: 'Annuler celles en attente',
  },
  contact: {
    title: 'Client',
    name: 'Nom du contact',
    nameMissing: 'Saisissez le nom du contact chez le client',
    phone: 'Téléphone (facultatif)',
  },
  signature: {
    title: 'Signature du client',
    label: 'Signature',
    pad: 'Zone de signature',
    sign: 'Touchez pour signer',
    signAgain: 'Signer à nouveau',
    signInstead: 'Faire signer',
    statement: 'J’accepte les travaux décrits ci-dessus.',
    padStatement: 'En signant, j’accepte les travaux réalisés sur ce véhicule.',
    missing: 'Faites signer, ou indiquez pourquoi c’est impossible',
    clear: 'Effacer',
    save: 'Enregistrer',
  },
  unsigned: {
    title: 'Aucun signataire',
    message: 'Le motif figure dans le rapport, et le bureau vérifiera l’intervention.',
    suggestions: 'Suggestions',
    reasons: {
      absent: 'Personne sur place',
      left: 'Contact déjà parti',
      declined: 'Refus de signer',
    },
    reason: 'Motif',
    removesSignature: 'La signature déjà recueillie sera supprimée.',
    save: 'Enregistrer le motif',
    recorded: 'Personne n’a signé',
  },
  confirmation: { title: 'Intervention clôturée', viewOrder: 'Détails' },
  upload: {
    pending: { title: 'Envoi en cours', hint: 'Vous pouvez continuer. Le rapport suivra.' },
    offline: {
      title: 'Enregistrée sur ce téléphone',
      hint: 'Elle sera envoyée au retour du réseau.',
    },
    expired: { title: 'Enregistrée sur ce téléphone', hint: 'Reconnectez-vous pour l’envoyer.' },
    error: {
      title: 'Échec de la synchro',
      hint: 'Votre travail est conservé. Touchez pour savoir quoi faire.',
    },
    ready: { title: 'Rapport prêt', hint: 'Le bureau a reçu l’intervention et ses photos.' },
  },
};
