import type { diagnostics as source } from '../en/diagnostics';
import type { Translation } from '../translation';

export const diagnostics: Translation<typeof source> = {
  title: 'Diagnostic',
  offline: 'Le diagnostic nécessite du réseau – il sera exigé avant la clôture',
  run: 'Lancer',
  running: 'En cours',
  stopWaiting: 'Ne plus attendre',
  rerun: 'Relancer',
  continue: 'Continuer',
  nextTracker: 'Traceur suivant',
  oldFirmware: 'Le firmware {{firmware}} est antérieur à {{minFirmware}}.',
  reviewFirmware: 'Voir',
  passedCount: 'Contrôles réussis : {{passedCount}} sur {{checkCount}}',
  checkPassed: '{{title}} : contrôle réussi',
  checkFailed: '{{title}} : contrôle en échec',
  tryThis: 'À essayer',
  section: { preview: 'Points contrôlés', dependent: 'En attente d’une trame', passed: 'Réussis' },
  summary: {
    missing: { title: 'Pas encore lancé', message: 'Garez-vous dehors et démarrez le moteur.' },
    running: { title: 'Test en cours', message: 'Le traceur peut mettre 15 secondes à répondre.' },
    passed: {
      title: 'Tout est conforme',
      message_one: 'Dernier test : {{time}}.\nValable encore {{count}} minute.',
      message_other: 'Dernier test : {{time}}.\nValable encore {{count}} minutes.',
    },
    failed: {
      title_one: '{{count}} contrôle en échec',
      title_other: '{{count}} contrôles en échec',
      never_connected: 'Jamais connecté',
      sleep_mode: 'Sans doute en veille',
      connection_lost: 'Dernier contact : {{time}}',
      message: 'Dernier test : {{time}}. À corriger avant de quitter le véhicule.',
    },
    stale: {
      title: 'À relancer',
      message: 'Le traceur a été modifié ou réassocié depuis le test réussi ({{time}}).',
    },
    expired: {
      title: 'Résultat expiré',
      message: 'Le test a réussi ({{time}}), mais un résultat n’est valable que 30 minutes.',
    },
    readOnly: '{{time}}. Ce résultat est conservé avec l’intervention.',
  },
  check: {
    last_report: { title: 'Dernière trame', description: 'Le traceur joint le serveur' },
    gps_fix: { title: 'Position GPS', description: 'Il sait où est le véhicule' },
    gsm_signal: { title: 'Signal mobile', description: 'Sa connexion est stable' },
    supply_voltage: { title: 'Alimentation', description: 'Le véhicule l’alimente' },
    battery_voltage: { title: 'Batterie interne', description: 'Il fonctionne même débranché' },
    temperature_1: { title: 'Sonde de température 1', description: 'Sa mesure est plausible' },
    temperature_2: { title: 'Sonde de température 2', description: 'Sa mesure est plausible' },
    fuel_level_1: {
      title: 'Jauge de carburant 1',
      description: 'Elle transmet le niveau du réservoir',
    },
    fuel_level_2: {
      title: 'Jauge de carburant 2',
      description: 'Elle transmet le niveau du réservoir',
    },
    ignition: { title: 'Fil après contact', description: 'Vous tournerez la clé à la demande' },
    door: { title: 'Contact de porte', description: 'Vous ouvrirez la porte à la demande' },
    driver_key: {
      title: 'Badge conducteur',
      description: 'Vous présenterez un badge à la demande',
    },
  },
  input: {
    stateSeen: '{{state}}, détecté',
    stateAwaited: '{{state}}, pas encore détecté',
    passed: 'Le traceur a détecté chaque étape.',
    notTested: 'Non testé',
    state: {
      off: { label: 'Coupé', prompt: 'Coupez le contact.' },
      on: { label: 'Mis', prompt: 'Mettez le contact.' },
      closed: { label: 'Fermée', prompt: 'Fermez la porte.' },
      open: { label: 'Ouverte', prompt: 'Ouvrez la porte.' },
      absent: { label: 'Sans badge', prompt: 'Retirez le badge du lecteur.' },
      present: { label: 'Badge lu', prompt: 'Posez le badge sur le lecteur.' },
    },
    ignition: {
      instruction: 'Coupez le contact, mettez-le, puis coupez-le',
      limit: 'Suit la clé',
      passed: 'Coupé, mis, coupé',
      input_stuck_active: {
        value: 'Toujours mis',
        remediation:
          'Le fil est sans doute sur un + permanent. Raccordez-le à un point à 0 V contact coupé, puis réessayez.',
      },
      input_stuck_inactive: {
        value: 'Toujours coupé',
        remediation:
          'Le fil n’est pas alimenté contact mis. Vérifiez son fusible, son raccord et son branchement sur l’entrée 1.',
      },
      unfinished:
        'Réessayez et tournez la clé à la demande. Si une étape n’est jamais cochée, mesurez le fil : il doit être alimenté contact mis et à 0 V contact coupé.',
    },
    door: {
      instruction: 'Fermez la porte, ouvrez-la, puis refermez-la',
      limit: 'Suit la porte',
      passed: 'Fermée, ouverte, fermée',
      input_stuck_active: {
        value: 'Toujours ouverte',
        remediation:
          'Placez l’aimant à moins de 12 mm du contact, porte fermée, et vérifiez la polarité du contact.',
      },
      input_stuck_inactive: {
        value: 'Toujours fermée',
        remediation:
          'Vérifiez l’alimentation du contact, ses raccords et son branchement sur l’entrée 2.',
      },
      unfinished:
        'Réessayez et manœuvrez la porte à la demande. Si une étape n’est jamais cochée, vérifiez l’écart de l’aimant et le fil de l’entrée 2.',
    },
    driver_key: {
      instruction: 'Libérez le lecteur, puis posez-y un badge',
      limit: 'Lit un badge',
      passed: 'Badge lu',
      input_stuck_active: {
        value: 'Toujours présent',
        remediation:
          'Retirez tout badge du lecteur. S’il n’y en a pas, cherchez un court-circuit sur le fil de données.',
      },
      input_stuck_inactive: {
        value: 'Aucun badge lu',
        remediation:
          'Essayez un autre badge. Vérifiez que le lecteur est sur la broche 1-Wire et sur la masse du traceur.',
      },
      unfinished:
        'Réessayez et présentez un badge à la demande. S’il n’est jamais détecté, vérifiez le fil de données et la masse du lecteur.',
    },
  },
  warning: {
    title: 'Ce n’est peut-être pas le bon véhicule',
    distance: 'Le traceur est à {{kilometers}}\u00A0km de ce téléphone.',
    vin_mismatch: 'Le traceur transmet un autre VIN : {{vin}}.',
    remediation:
      'Vérifiez que ce véhicule est bien {{plate}} et que l’IMEI de son traceur est {{imei}}.',
  },
  age: {
    seconds: 'Il y a {{value}} s',
    minutes: 'Il y a {{value}} min',
    hours: 'Il y a {{value}} h',
    days: 'Il y a {{value}} jours',
  },
  value: {
    missing: 'Non transmis',
    satellites_one: '{{count}} satellite',
    satellites_other: '{{count}} satellites',
    hdop: 'HDOP {{value}}',
    hdopMissing: 'HDOP non transmis',
    raw: 'Brut {{value}}',
    estimate: 'Environ {{value}}',
    reading: '{{value}} {{unit}}',
  },
  limit: {
    age: 'Moins de {{minutes}} minutes',
    gps: '{{min}} satellites min., HDOP ≤ {{max}}',
    signal: 'Minimum {{min}} sur {{max}}',
    signalBars: 'Niveau {{level}}/{{maxLevel}} · min. {{min}} sur {{max}}',
    rawRange: 'Brut de {{min}} à {{max}}',
    range: 'De {{min}} à {{max}} {{unit}}',
  },
  remediation: {
    never_connected:
      'Vérifiez que l’IMEI est celui de l’étiquette et que le traceur est alimenté. Il lui faut aussi une SIM active sans code PIN, son APN et l’adresse de ce serveur.',
    sleep_mode:
      'Contact coupé, le traceur se met en veille. Démarrez le moteur, attendez une minute et réessayez.',
    connection_lost:
      'Le traceur a cessé d’émettre. Vérifiez le fusible, la masse et la SIM, ainsi que l’APN si vous l’avez modifié.',
    no_current_record:
      'Le traceur est connecté, mais n’a envoyé aucune trame récente. Sortez le véhicule pour qu’il règle son horloge, puis réessayez.',
    report_required: 'Ce point sera contrôlé dès que le traceur émettra.',
    gps_no_fix:
      'Garez-vous à ciel ouvert et attendez 3 minutes la première position. Vérifiez qu’aucun métal ne couvre le traceur.',
    gps_weak: 'Sortez le véhicule. Orientez l’antenne vers le haut, sans métal au-dessus.',
    signal_weak:
      'Éloignez le véhicule des bâtiments. Si le signal reste faible, fixez le traceur plus haut, loin du métal.',
    not_reported:
      'Le traceur n’a pas transmis cette valeur. Réessayez. Si elle manque encore, il faut l’activer dans ses paramètres.',
    sensor_error:
      'Le capteur signale une erreur. Vérifiez son connecteur et ses fils, puis réessayez.',
    below_range: 'La mesure est trop basse. Vérifiez le capteur et son câblage, puis réessayez.',
    above_range: 'La mesure est trop haute. Vérifiez le capteur et son câblage, puis réessayez.',
    supply_voltage: {
      below_range:
        'Mesurez au connecteur du traceur. Vérifiez le fusible, le raccord et la masse, ou démarrez le moteur si la batterie est faible.',
      above_range:
        'Mesurez à la batterie. Une valeur identique indique un chargeur branché ou un défaut du véhicule ; sinon, changez de point d’alimentation.',
    },
    battery_voltage: {
      below_range:
        'Vérifiez que la batterie interne du traceur est branchée, puis laissez-la charger quelques minutes.',
      above_range:
        'La batterie du traceur est en surcharge. Réessayez une fois, puis remplacez le traceur.',
    },
  },
  selfInstallRemediation:
    'Enfoncez le traceur à fond dans sa prise, démarrez le moteur en extérieur et attendez 3 minutes. Si l’échec persiste, contactez votre fournisseur.',
};
