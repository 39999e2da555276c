import type { configure as source } from '../en/configure';
import type { Translation } from '../translation';

export const configure: Translation<typeof source> = {
  title: 'Configuration',
  sensors: 'Capteurs',
  commands: 'Commandes',
  calibrate: 'Calibrer',
  send: 'Envoyer',
  sendChanges_one: 'Envoyer {{count}} modification',
  sendChanges_other: 'Envoyer {{count}} modifications',
  connection: {
    online: 'En ligne',
    offline: 'Hors ligne',
    reading: 'Lecture',
    phoneOffline: 'Hors ligne. Les commandes partiront au retour du réseau.',
    neverConnected: 'Ce traceur ne s’est jamais connecté. Vérifiez son alimentation.',
    lastSeen: 'Dernier contact du traceur : {{time}}. Démarrez le moteur pour le réveiller.',
  },
  firmware: {
    version: 'Firmware {{firmware}}',
    notRead: 'Firmware pas encore lu',
    minimum: 'Minimum {{minFirmware}}',
    check: 'Vérifier',
    checkLabel: 'Vérifier le firmware',
    command: 'Lecture du firmware',
    outdated: {
      title: 'Trop ancien pour ce kit',
      message: 'Mettez le traceur à jour, remplacez-le ou justifiez une dérogation.',
    },
    unknown: {
      title: 'Nécessaire pour clôturer',
      message: 'Touchez Vérifier une fois le traceur alimenté. Le diagnostic le lit aussi.',
    },
    selfInstall:
      'Le logiciel de votre traceur est trop ancien. Avant de terminer, demandez à votre fournisseur de le mettre à jour ou de le valider.',
  },
  templateSettings: {
    command: 'Paramètres du kit',
    apply: 'Appliquer les paramètres',
    state: {
      unsent: 'Paramètres du kit à envoyer',
      pending: 'Envoi des paramètres du kit',
      acknowledged: 'Paramètres du kit appliqués',
      failed: 'Paramètres du kit en échec',
    },
    wiredIgnition: 'Contact lu sur son fil',
    readings: 'Mesures du diagnostic activées',
    sleep: 'Pas de veille profonde avant la clôture',
  },
  override: {
    add: 'Ajouter une dérogation',
    title: 'Garder ce firmware ?',
    message: 'Votre note figure dans le rapport et permet de clôturer avec ce firmware.',
    note: 'Note de dérogation',
    placeholder: 'Pour quelle raison, et avec l’accord de qui',
  },
  parameter: {
    reportingIntervalSeconds: {
      label: 'Intervalle d’envoi',
      unit: 's',
      command: 'Intervalle d’envoi {{value}} s',
    },
    overspeedThresholdKmh: {
      label: 'Seuil de survitesse',
      unit: 'km/h',
      command: 'Seuil de survitesse {{value}} km/h',
    },
    apn: { label: 'APN', hint: 'Fourni par l’opérateur de la SIM', command: 'APN {{value}}' },
  },
  field: {
    reading: 'Lecture',
    notRead: 'Non lu',
    limits: 'De {{min}} à {{max}}',
    oldValue: 'Avant : {{value}}',
    newValue: 'Nouvelle valeur',
    invalidNumber: 'Saisissez un nombre entier de {{min}} à {{max}}.',
    invalidApn: 'Utilisez au plus {{max}} lettres, chiffres, points, tirets ou tirets bas.',
  },
  apnConfirmation: {
    title: 'Modifier l’APN ?',
    message:
      'Un APN erroné coupe le traceur du réseau, et l’application ne pourra pas le rétablir. Vérifiez-le sur les documents de la SIM.',
    oldValue: 'APN actuel',
    newValue: 'Nouvel APN',
    confirm: 'Modifier',
  },
  sensor: {
    accelerometer: {
      title: 'Accéléromètre',
      hint: 'Garez-vous à plat. Se termine au prochain trajet.',
      started: 'Calibrage lancé. Se termine au prochain trajet.',
      command: 'Calibrer l’accéléromètre',
    },
  },
  command: {
    status: { queued: 'En attente', sent: 'Envoyée', acknowledged: 'Confirmée', failed: 'Échec' },
    acknowledgedAt: 'Confirmée · {{time}}',
    timeLeft: 'Reste {{minutes}}:{{seconds}}',
    cancelLabel: 'Annuler : {{title}}',
    retryLabel: 'Réessayer : {{title}}',
    error: {
      no_response: 'Le traceur n’a pas répondu',
      not_applied: 'Le traceur a refusé la valeur',
      not_supported: 'Le traceur ne gère pas cette commande',
    },
  },
};
