import type { CalibrationError } from '@/domain/calibration';
import type { DocumentError } from '@/domain/documents';
import type { PlateError, SerialError } from '@/domain/identifiers';
import type { ImeiError } from '@/domain/imei';
import type { SimError } from '@/domain/sim';

import type { ServiceContext } from './context';

export type RecordErrorCode =
  | CalibrationError
  | DocumentError
  | ImeiError
  | PlateError
  | SerialError
  | SimError
  | 'camera_denied'
  | 'commands_pending'
  | 'completion_blocked'
  | 'device_not_available'
  | 'device_linked'
  | 'device_removed'
  | 'order_read_only'
  | 'order_signed'
  | 'photo_limit'
  | 'record_not_found'
  | 'relink_unconfirmed'
  | 'sms_unavailable'
  | 'technician_only'
  | 'text_required'
  | 'vehicle_in_use';

/** A change that a rule refuses. Nothing has been written. */
export class RecordError extends Error {
  override readonly name = 'RecordError';
  readonly code: RecordErrorCode;

  constructor(code: RecordErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function requireRecord<Row>(row: Row | null | undefined, description: string): Row {
  if (!row) throw new RecordError('record_not_found', `${description} does not exist`);
  return row;
}

export function requireTechnician({ user }: ServiceContext, action: string): void {
  if (user.role !== 'technician') {
    throw new RecordError('technician_only', `${action} is not allowed for role ${user.role}`);
  }
}

/** Returns the trimmed text. */
export function requireText(text: string, fieldName: string): string {
  if (text.trim() === '') throw new RecordError('text_required', `${fieldName} is empty`);
  return text.trim();
}
