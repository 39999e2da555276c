import { MAX_FUEL_POINT_COUNT, MAX_TEMPERATURE_OFFSET } from '@/domain/calibration';
import { MAX_DOCUMENT_MEGABYTES } from '@/domain/documents';
import { MAX_PLATE_LENGTH, MAX_SERIAL_LENGTH, MIN_SERIAL_LENGTH } from '@/domain/identifiers';
import { IMEI_LENGTH } from '@/domain/imei';
import { MAX_PHOTO_COUNT } from '@/domain/photos';
import { MAX_ICCID_LENGTH, MIN_ICCID_LENGTH } from '@/domain/sim';
import type { RecordErrorCode } from '@/services/recordError';

export const recordErrors = {
  calibration_offset: `The readings are over ${MAX_TEMPERATURE_OFFSET} °C apart. Check both signs, or replace the probe.`,
  calibration_point_limit: `A table holds ${MAX_FUEL_POINT_COUNT} rows. Delete one to add another.`,
  calibration_raw_order:
    'The reading must rise with the litres. Let the fuel settle, then read it again.',
  calibration_reference_order: 'The table already has a row at this volume.',
  calibration_value_range: 'A value is negative or too large. Check both numbers.',
  camera_denied:
    'FirstFix cannot use the camera. Choose from the gallery, or allow it in Settings.',
  commands_pending: 'Some commands have not finished. Wait for them, or cancel the queued ones.',
  completion_blocked: 'This order is not ready to complete. Check the list on this screen.',
  device_linked: 'This is the tracker that you are fitting. Choose the one that you took out.',
  device_removed: 'You recorded this tracker as removed. Choose the new one, or undo the removal.',
  device_not_available: 'This tracker is not available for your vehicle. Contact your supplier.',
  document_size: `This file is too large. Choose one of ${MAX_DOCUMENT_MEGABYTES} MB or less.`,
  document_type: 'Only PDF and image files can be attached.',
  imei_characters: 'An IMEI has digits only.',
  imei_check_digit: 'Invalid check digit. Check the label and try again.',
  imei_length: `An IMEI has exactly ${IMEI_LENGTH} digits.`,
  order_read_only: 'This order is closed and can no longer be changed.',
  order_signed: 'The customer has signed for this work. To change it, tap Reopen on the order.',
  photo_limit: `An order holds ${MAX_PHOTO_COUNT} photos, including those the guide still needs. Delete one to add another.`,
  plate_length: `A plate has at most ${MAX_PLATE_LENGTH} characters.`,
  plate_required: 'Enter the plate.',
  record_not_found: 'This is no longer on this phone. Go back and try again.',
  relink_unconfirmed: 'This device is on another vehicle. Confirm the move to continue.',
  serial_characters: 'A serial number has letters and digits only.',
  serial_length: `A serial number has ${MIN_SERIAL_LENGTH} to ${MAX_SERIAL_LENGTH} letters or digits.`,
  sim_iccid: `An ICCID has ${MIN_ICCID_LENGTH} to ${MAX_ICCID_LENGTH} digits.`,
  sim_phone_number: 'Enter the whole number, with its country code.',
  sms_unavailable: 'This phone has no SMS app. Use another phone, or set the tracker up over USB.',
  technician_only: 'Only a technician can do this.',
  text_required: 'Fill in this field.',
  vehicle_in_use:
    'This vehicle’s tracker is on the order. Remove it from the order, or undo its removal, first.',
} as const satisfies Record<RecordErrorCode, string>;
