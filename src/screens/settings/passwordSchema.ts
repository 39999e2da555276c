import { z } from 'zod';

import { i18n } from '@/i18n';

export const MIN_PASSWORD_LENGTH = 10;

export const passwordSchema = z
  .object({
    currentPassword: z
      .string()
      .min(1, { error: () => i18n.t('settings.password.currentRequired') }),
    newPassword: z.string().min(MIN_PASSWORD_LENGTH, {
      error: () => i18n.t('settings.password.tooShort', { count: MIN_PASSWORD_LENGTH }),
    }),
    confirmation: z.string(),
  })
  .refine((values) => values.newPassword !== values.currentPassword, {
    path: ['newPassword'],
    error: () => i18n.t('settings.password.unchanged'),
  })
  .refine((values) => values.confirmation === values.newPassword, {
    path: ['confirmation'],
    error: () => i18n.t('settings.password.mismatch'),
  });
