import { MAX_FUEL_POINT_COUNT, MAX_TEMPERATURE_OFFSET } from '@/domain/calibration';
import { MAX_DOCUMENT_MEGABYTES } from '@/domain/documents';
import { MAX_PLATE_LENGTH, MAX_SERIAL_LENGTH, MIN_SERIAL_LENGTH } from '@/domain/identifiers';
import { IMEI_LENGTH } from '@/domain/imei';
import { MAX_PHOTO_COUNT } from '@/domain/photos';
import { MAX_ICCID_LENGTH, MIN_ICCID_LENGTH } from '@/domain/sim';

import type { recordErrors as source } from '../en/recordErrors';
import type { Translation } from '../translation';

export const recordErrors: Translation<typeof source> = {
  calibration_offset: `L’écart dépasse ${MAX_TEMPERATURE_OFFSET} °C. Vérifiez les signes ou remplacez la sonde.`,
  calibration_point_limit: `La limite est de ${MAX_FUEL_POINT_COUNT} lignes. Supprimez-en une pour en ajouter une autre.`,
  calibration_raw_order:
    'La valeur doit augmenter avec les litres. Laissez reposer le carburant, puis relisez-la.',
  calibration_reference_order: 'La table a déjà une ligne à ce volume.',
  calibration_value_range: 'Une valeur est négative ou trop grande. Vérifiez les deux nombres.',
  camera_denied:
    'FirstFix n’a pas accès à l’appareil photo. Utilisez la galerie ou autorisez-le dans les réglages.',
  commands_pending: 'Des commandes sont en cours. Patientez ou annulez celles en attente.',
  completion_blocked: 'La clôture n’est pas encore possible. Consultez la liste sur cet écran.',
  device_linked: 'C’est le traceur que vous posez. Choisissez celui que vous avez déposé.',
  device_removed: 'Ce traceur est noté comme déposé. Choisissez le nouveau, ou annulez la dépose.',
  device_not_available:
    'Ce traceur n’est pas disponible pour votre véhicule. Contactez votre fournisseur.',
  document_size: `Ce fichier est trop lourd. Choisissez-en un de ${MAX_DOCUMENT_MEGABYTES} Mo au plus.`,
  document_type: 'Seuls les PDF et les images peuvent être joints.',
  imei_characters: 'Un IMEI ne contient que des chiffres.',
  imei_check_digit: 'Chiffre de contrôle incorrect. Vérifiez l’étiquette et réessayez.',
  imei_length: `Un IMEI compte exactement ${IMEI_LENGTH} chiffres.`,
  order_read_only: 'Cette intervention est fermée et n’est plus modifiable.',
  order_signed: 'Le client a signé. Pour modifier le travail, touchez Rouvrir dans l’intervention.',
  photo_limit: `La limite est de ${MAX_PHOTO_COUNT} photos, y compris celles que le guide attend encore. Supprimez-en une pour en ajouter une autre.`,
  plate_length: `Une immatriculation compte au plus ${MAX_PLATE_LENGTH} caractères.`,
  plate_required: 'Saisissez l’immatriculation.',
  record_not_found: 'Cet élément n’est plus sur ce téléphone. Revenez en arrière et réessayez.',
  relink_unconfirmed:
    'Ce traceur est sur un autre véhicule. Confirmez le transfert pour continuer.',
  serial_characters: 'Un numéro de série ne contient que des lettres et des chiffres.',
  serial_length: `Un numéro de série compte de ${MIN_SERIAL_LENGTH} à ${MAX_SERIAL_LENGTH} lettres ou chiffres.`,
  sim_iccid: `Un ICCID compte de ${MIN_ICCID_LENGTH} à ${MAX_ICCID_LENGTH} chiffres.`,
  sim_phone_number: 'Saisissez le numéro complet, avec son indicatif.',
  sms_unavailable:
    'Ce téléphone n’a pas d’application SMS. Utilisez-en un autre ou configurez le traceur par USB.',
  technician_only: 'Cette action est réservée aux techniciens.',
  text_required: 'Remplissez ce champ.',
  vehicle_in_use:
    'Le traceur de ce véhicule figure dans l’intervention. Retirez-le ou annulez d’abord sa dépose.',
};
