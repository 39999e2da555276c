import { z } from 'zod';

import type { FailureReason } from '@/api/types';
import { i18n } from '@/i18n';

export const FAILURE_REASONS = [
  'vehicle_absent',
  'no_keys',
  'customer_refused',
  'missing_part',
  'faulty_device',
  'no_coverage',
  'unsafe',
  'other',
] as const satisfies FailureReason[];

export const failedVisitSchema = z
  .object({
    reason: z.enum(FAILURE_REASONS, { error: () => i18n.t('interventions.failure.reasonMissing') }),
    note: z.string(),
    keepsDevices: z.boolean(),
    hasRefittedDevices: z.boolean(),
  })
  .refine(({ reason, note }) => reason !== 'other' || note.trim() !== '', {
    path: ['note'],
    error: () => i18n.t('interventions.failure.noteMissing'),
  });

export type FailedVisitValues = z.infer<typeof failedVisitSchema>;
