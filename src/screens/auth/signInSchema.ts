import { z } from 'zod';

import { i18n } from '@/i18n';

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('auth.emailRequired') })
    // zod's default pattern refuses addresses that the server accepts, such as "zoé@depot".
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: () => i18n.t('auth.emailInvalid') })),
  password: z.string().min(1, { error: () => i18n.t('auth.passwordRequired') }),
});
