import type { devices as source } from '../en/devices';
import type { Translation } from '../translation';

export const devices: Translation<typeof source> = {
  title: 'Traceurs',
  unknownModel: 'Traceur',
  serialPrefix: 'S/N',
  firmwareCaption: 'FW {{firmware}}',
  field: { imei: 'IMEI', serial: 'Numéro de série', model: 'Modèle' },
  link: {
    inStock: 'En stock',
    installed: 'Installé',
    onVehicle: 'Sur {{plate}}',
    thisOrder: 'Sur cette intervention',
  },
  search: {
    placeholder: 'IMEI, n° de série ou immat.',
    offline: 'Hors ligne. Voici les traceurs connus de ce téléphone.',
    serverError: 'La recherche sur le serveur a échoué. Voici les traceurs connus de ce téléphone.',
    searching: 'Recherche sur le serveur…',
    deviceCount_one: '{{count}} traceur',
    deviceCount_other: '{{count}} traceurs',
    matchCount_one: '{{count}} résultat',
    matchCount_other: '{{count}} résultats',
    truncatedCount: 'Les {{count}} premiers',
    empty: {
      title: 'Aucun traceur',
      message:
        'Les traceurs apparaissent ici après une synchronisation ou un ajout à une intervention.',
    },
    noMatch: {
      title: 'Aucun traceur trouvé',
      message: 'Vérifiez le numéro, essayez ses derniers chiffres ou scannez l’étiquette.',
    },
  },
  add: { title: 'Ajouter un traceur', scan: 'Scanner' },
  unknownImei: {
    title: 'IMEI valide',
    message: 'Ce traceur n’est pas encore dans le stock.',
    create: 'Ajouter ce traceur',
  },
  relink: {
    title: 'Transférer ce traceur ?',
    message:
      'Il est associé à un autre véhicule. Il en sera dissocié, et le transfert sera noté sur cette intervention.',
    confirm: 'Transférer',
  },
  unsupportedModel: {
    title: 'Modèle hors kit',
    message:
      'Le guide « {{template}} » couvre {{models}}. Son câblage peut ne pas convenir au modèle {{model}}.',
    warning: 'Ce modèle est hors kit : le câblage du guide peut ne pas lui convenir.',
    confirm: 'Associer',
  },
  new: {
    title: 'Nouveau traceur',
    labelHint: 'Les deux numéros sont sur l’étiquette du traceur.',
    imeiPlaceholder: '15 chiffres',
    serialPlaceholder: 'Lettres et chiffres',
    templateModels: 'Traceurs du kit',
    modelRequired: 'Saisissez le modèle.',
    submit: 'Associer le traceur',
  },
  selfInstall: {
    title: 'Quel est votre traceur ?',
    labelHint:
      'Repérez l’étiquette sur le traceur ou sa boîte. Scannez-la ou saisissez le long numéro.',
    identifier: 'IMEI ou numéro de série',
    placeholder: 'Le numéro complet',
    submit: 'Ajouter',
  },
  detail: {
    title: 'Traceur',
    firmware: 'Firmware',
    firmwareNotRead: 'Pas encore lu',
    company: 'Société',
    carrier: 'Transporteur',
    orders: 'Interventions',
    noOrders: 'Sur aucune de vos interventions',
    noOrdersHint: 'Pour l’installer, ouvrez une intervention et ajoutez-y ce traceur.',
    linked: 'Associé',
    unlinked: 'Dissocié',
  },
  sim: {
    title: 'Carte SIM',
    optionalTitle: 'Carte SIM (facultatif)',
    edit: 'Modifier',
    editLabel: 'Modifier la carte SIM',
    missing: 'Non renseigné',
    simPhoneNumber: 'Numéro de la SIM',
    simPhoneNumberPlaceholder: 'Avec son indicatif',
    iccid: 'ICCID',
    iccidPlaceholder: 'Le long numéro sur la SIM',
  },
  setupMessage: {
    open: 'Configurer par SMS',
    title: 'SMS de configuration',
    message:
      'Un traceur neuf, ou venu d’une plateforme de flotte, a besoin de ce SMS pour trouver le serveur.',
    apnHint: 'Fourni par l’opérateur. Laissez vide si la SIM n’en demande pas.',
    confirm: 'Ouvrir le SMS',
    recipient: 'Au {{phoneNumber}} · APN {{apn}}',
    editLabel: 'Modifier le numéro ou l’APN',
    unchanged: 'Envoyez-le tel quel, avec ses deux espaces au début.',
    opened: 'Après l’envoi, laissez une à deux minutes au traceur pour se connecter.',
  },
  handover: {
    title: 'Plateforme de flotte',
    retryLabel: 'Réessayer la bascule',
    status: {
      unsynced: 'Bascule après synchronisation',
      pending: 'Bascule en cours',
      done: 'Bascule effectuée',
      failed: 'Bascule en échec',
    },
    pendingHint: 'Laissez le traceur alimenté jusqu’à sa confirmation.',
    flagged: 'Signalé au bureau',
    error: {
      no_response:
        'Le traceur n’a pas répondu. Démarrez le moteur pour le réveiller, puis réessayez.',
      not_applied:
        'Le traceur a refusé l’adresse. Faites-la vérifier par le bureau, puis réessayez.',
      not_supported:
        'Ce traceur ne peut pas changer de serveur à distance. Saisissez l’adresse par USB.',
      unconfirmed:
        'Le traceur s’est déconnecté sans confirmer. Demandez au client s’il le voit sur sa plateforme.',
      device_relinked: 'Une autre intervention a repris ce traceur depuis.',
    },
  },
  noneLinked: {
    title: 'Aucun traceur associé',
    message: 'Ajoutez d’abord le traceur à l’intervention, en scannant ou en saisissant son IMEI.',
    readOnly: 'Cette intervention a été fermée sans traceur.',
  },
  selector: {
    label: 'Traceur',
    unsentChanges: 'Les nouvelles valeurs de ce traceur n’ont pas été envoyées.',
  },
  scanner: {
    title: {
      imei: 'Scanner l’IMEI',
      serial: 'Scanner le n° de série',
      vin: 'Scanner le VIN',
      iccid: 'Scanner l’ICCID',
    },
    hint: {
      imei: 'Visez l’étiquette du traceur.\nSans code-barres, touchez Lire.',
      serial: 'Visez le code-barres près de S/N.\nSans code-barres, touchez Lire.',
      iccid: 'Visez le code-barres du support de la SIM.\nSans code-barres, touchez Lire.',
      vin: 'Visez le VIN sur le montant de porte ou le pare-brise.\nSans code-barres, touchez Lire.',
    },
    error: {
      no_match: 'Aucun numéro trouvé. Rapprochez-vous en évitant les reflets, ou saisissez-le.',
      recognition_failed:
        'Le texte n’a pas pu être lu. Scannez le code-barres ou saisissez le numéro.',
    },
    permission: {
      undetermined: {
        title: 'Scannez au lieu de saisir',
        message:
          'FirstFix utilise l’appareil photo pour lire l’étiquette. L’image est lue sur ce téléphone et n’est jamais envoyée.',
      },
      denied: {
        title: 'Appareil photo non autorisé',
        message:
          'Autorisez-le dans les réglages ou choisissez une photo de l’étiquette dans la galerie.',
      },
    },
    candidates: {
      title: '{{count}} numéros trouvés',
      imei: 'Choisissez celui qui suit « IMEI » sur ce traceur.',
      serial: 'Choisissez le numéro de série imprimé sur l’étiquette.',
      iccid: 'Choisissez celui imprimé sur la SIM de ce traceur.',
      vin: 'Choisissez celui de ce véhicule.',
    },
    gallery: 'Galerie',
    pickPhoto: 'Choisir dans la galerie',
    readText: 'Lire',
    requestAccess: 'Continuer',
    rescan: 'Scanner à nouveau',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
  },
};
