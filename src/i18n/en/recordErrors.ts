import { MAX_DOCUMENT_MEGABYTES } from '@/domain/documents';
import { MAX_PLATE_LENGTH, MAX_SERIAL_LENGTH, MIN_SERIAL_LENGTH } from '@/domain/identifiers';
import { IMEI_LENGTH } from '@/domain/imei';
import { MAX_PHOTO_COUNT } from '@/domain/photos';
import type { RecordErrorCode } from '@/services/recordError';

export const recordErrors = {
  camera_denied:
    'FirstFix cannot use the camera. Choose from the gallery, or allow it in Settings.',
  commands_pending: 'Some commands have not finished. Wait for them, or cancel the queued ones.',
  completion_blocked: 'This order is not ready to complete. Check the list on this screen.',
  device_not_available: 'This tracker is not available for your vehicle. Contact your supplier.',
  document_size: `This file is too large. Choose one of ${MAX_DOCUMENT_MEGABYTES} MB or less.`,
  document_type: 'Only PDF and image files can be attached.',
  imei_characters: 'An IMEI has digits only.',
  imei_check_digit: 'Invalid check digit. Check the label and try again.',
  imei_length: `An IMEI has exactly ${IMEI_LENGTH} digits.`,
  order_read_only: 'This order is closed and can no longer be changed.',
  photo_limit: `An order holds ${MAX_PHOTO_COUNT} photos, including those the guide still needs. Delete one to add another.`,
  plate_length: `A plate has at most ${MAX_PLATE_LENGTH} characters.`,
  plate_required: 'Enter the plate.',
  record_not_found: 'This is no longer on this phone. Go back and try again.',
  relink_unconfirmed: 'This device is on another vehicle. Confirm the move to continue.',
  serial_characters: 'A serial number has letters and digits only.',
  serial_length: `A serial number has ${MIN_SERIAL_LENGTH} to ${MAX_SERIAL_LENGTH} letters or digits.`,
  technician_only: 'Only a technician can do this.',
  text_required: 'Fill in this field.',
} as const satisfies Record<RecordErrorCode, string>;
