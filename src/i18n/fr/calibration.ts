import type { calibration as source } from '../en/calibration';
import type { Translation } from '../translation';

export const calibration: Translation<typeof source> = {
  notCalibrated: 'Pas de calibrage',
  calibrateLabel: 'Calibrer : {{title}}',
  offline: 'Hors ligne. Saisissez les mesures : elles restent sur ce téléphone.',
  read: 'Lire le traceur',
  rawPlaceholder: 'À lire ou à saisir',
  noReading: 'Aucune mesure reçue. {{remediation}}',
  invalidNumber: 'Saisissez un nombre.',
  toggleSign: 'Changer le signe : {{label}}',
  temperature: {
    unit: '°C',
    value: '{{value}}\u00A0°C',
    summary: 'Correction {{offset}}',
    instructions:
      'Tenez un thermomètre de référence près de la sonde jusqu’à ce que les deux mesures se stabilisent.',
    comparison: 'La sonde indiquait {{rawValue}} et le thermomètre {{referenceValue}}.',
    largeOffset:
      'L’écart dépasse {{tolerance}}. Laissez les mesures se stabiliser, puis recommencez.',
    formTitle: 'Nouvelle mesure',
    referenceValue: 'Thermomètre de référence',
    referenceHint: 'Touchez ± pour une température négative.',
    rawValue: 'Mesure de la sonde',
    save: 'Enregistrer la correction',
    readAndSave: 'Lire et enregistrer',
    delete: 'Retirer la correction',
    deleteTitle: 'Retirer la correction ?',
    deleteMessage: 'Les mesures de la sonde ne seront plus corrigées.',
  },
  fuel: {
    unit: 'L',
    value: '{{value}}\u00A0L',
    summary_one: '{{count}} ligne, à {{volume}}',
    summary_other: '{{count}} lignes, jusqu’à {{volume}}',
    instructions: 'Garez-vous à plat, contact mis et moteur coupé. Commencez réservoir vide.',
    nextPortion: 'Versez 10 à 20 doses égales, jusqu’au plein.',
    slopeChange: 'Rupture de pente à {{volumes}}. Vérifiez la dose et la mesure.',
    slopeBadge: 'Pente',
    curve: 'Courbe de la valeur brute selon les litres',
    formTitle: 'Ligne suivante',
    table: 'Table de jaugeage',
    referenceValue: 'Litres dans le réservoir',
    referenceHint: 'Le total versé. Attendez 30 secondes après chaque dose.',
    rawValue: 'Valeur brute',
    save: 'Ajouter la ligne',
    readAndSave: 'Lire et ajouter la ligne',
    delete: 'Supprimer la ligne à {{volume}}',
    deleteTitle: 'Supprimer la ligne à {{volume}} ?',
    deleteMessage:
      'Sa valeur brute est {{rawValue}}. Pour la remesurer, il faudra ramener le réservoir à ce niveau.',
  },
};
