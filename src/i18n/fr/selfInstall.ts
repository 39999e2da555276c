import type { selfInstall as source } from '../en/selfInstall';
import type { Translation } from '../translation';

const addTracker = 'Ajouter le traceur';
const trackerTest = 'Test du traceur';
const noTracker = 'Ajoutez d’abord votre traceur';
const labelHint = 'Scannez l’étiquette du traceur ou de sa boîte';
const noLocationHint = 'Vous pouvez terminer sans elle';
const unsyncedMessage =
  'Tout reste sur ce téléphone et sera envoyé à votre fournisseur à votre prochaine connexion.';

export const selfInstall: Translation<typeof source> = {
  common: {
    notFound: {
      message: 'Votre fournisseur a peut-être supprimé cet élément. Revenez en arrière.',
    },
    status: { open: 'À faire', synced: 'Envoyée', sync_error: 'Non envoyée' },
    tabs: { WorkOrders: 'Véhicules' },
  },
  completion: {
    title: 'Terminer l’installation',
    fixBlockers: 'Touchez chaque point marqué d’une croix pour le régler',
    device: { missing: 'Aucun traceur ajouté', missingHint: labelHint },
    diagnostics: {
      passed: 'Votre traceur fonctionne',
      running: 'Nouveau test en cours',
      offline: 'Le test demande une connexion Internet',
      missing: {
        title: 'Traceur non testé',
        hint: 'Lancez le test pour vérifier qu’il fonctionne',
      },
      failed: {
        title: 'Le test a trouvé un problème',
        hint: 'Voyez quoi faire, puis refaites le test',
      },
      stale: { title: 'Refaites le test du traceur' },
      expired: { title: 'Refaites le test du traceur' },
    },
    firmware: {
      sufficient: 'Son logiciel est à jour',
      overridden: 'Logiciel accepté par votre fournisseur',
      tooOld: 'Son logiciel est trop ancien',
      unknown: 'Son logiciel reste à vérifier',
    },
    location: { denied: { hint: noLocationHint }, unavailable: { hint: noLocationHint } },
    contact: { title: 'Vos coordonnées', name: 'Votre nom', nameMissing: 'Saisissez votre nom' },
    signature: {
      title: 'Votre signature',
      statement: 'J’ai posé le traceur comme l’indique le guide.',
      padStatement: 'En signant, je confirme avoir posé le traceur sur ce véhicule.',
      missing: 'Signez pour terminer',
    },
    confirmation: { title: 'Votre traceur est installé', viewOrder: 'Détails' },
    upload: { ready: { hint: 'Votre fournisseur l’a reçu. Vous n’avez plus rien à faire.' } },
  },
  configure: {
    title: 'Ajustements',
    sensor: { accelerometer: { title: 'Capteur de mouvement' } },
    firmware: { version: 'Logiciel {{firmware}}', notRead: 'Logiciel à vérifier' },
  },
  devices: {
    add: { title: addTracker },
    noneLinked: { title: 'Aucun traceur ajouté', message: `${labelHint}.` },
  },
  diagnostics: {
    title: trackerTest,
    offline: 'Le test demande une connexion Internet. Il est nécessaire pour terminer.',
    oldFirmware: 'Le logiciel du traceur est trop ancien.',
    limit: {
      gps: '{{min}} satellites min., ciel dégagé',
      signalBars: 'Niveau {{level}} sur {{maxLevel}}',
    },
    value: { hdop: 'Précision {{value}}', hdopMissing: 'Précision inconnue' },
    check: {
      last_report: { title: 'Dernier contact' },
      gps_fix: { title: 'Position' },
      supply_voltage: { title: 'Alimentation' },
    },
  },
  errors: { order_read_only: 'Cette installation est close et ne peut plus être modifiée.' },
  orders: {
    list: { title: 'Véhicules' },
    firstSync: { message: 'Votre guide s’enregistre sur ce téléphone.' },
    notices: {
      reassigned: 'Votre fournisseur a confié {{order}} à quelqu’un d’autre.',
      cancelled: 'Votre fournisseur a annulé {{order}}.',
    },
    detail: {
      start: 'Commencer l’installation',
      resume: 'Continuer l’installation',
      syncError: 'Votre fournisseur n’a encore rien reçu. Tout est conservé sur ce téléphone.',
      cancelled: 'Votre fournisseur a annulé cette installation.',
    },
    conflicts: { title: 'Votre fournisseur a modifié cette installation' },
    completion: {
      finished: 'Installation terminée',
      flagged: 'Votre fournisseur le sait',
      signed: 'Signée',
    },
    stages: {
      configure: 'Ajustements',
      configurationState: {
        noDevice: noTracker,
        automatic: 'Facultatif',
        acknowledged: 'Facultatif',
      },
      diagnostics: trackerTest,
      diagnosticsState: { noDevice: noTracker },
      complete: 'Terminer',
      unsigned: 'Signez pour confirmer',
    },
    devices: {
      title: 'Traceur',
      add: addTracker,
      linked: 'Ajouté',
      emptyTitle: 'Aucun traceur ajouté',
      emptyHint: labelHint,
      unlink: 'Retirer ce traceur',
      unlinkHint: 'Si ce n’est pas le bon',
    },
    documents: {
      library: 'De votre fournisseur',
      exportUnavailable: 'Disponible une fois l’installation terminée',
    },
  },
  reports: {
    empty: {
      message: 'Terminez une installation et son rapport apparaîtra ici.',
      action: 'Voir mes véhicules',
    },
  },
  settings: {
    signOut: { unsyncedMessage_one: unsyncedMessage, unsyncedMessage_other: unsyncedMessage },
  },
  sync: {
    banner: { pullError: 'Mises à jour de votre fournisseur non reçues.' },
    empty: { message: 'Votre fournisseur a reçu tout ce que vous avez fait sur ce téléphone.' },
  },
};
