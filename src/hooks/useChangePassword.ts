import type { UseMutationResult } from '@tanstack/react-query';

import { changePassword } from '@/api/auth';
import { getErrorCode } from '@/api/errors';
import type { PasswordChange } from '@/api/types';

import { useServiceMutation } from './useServiceMutation';

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  return useServiceMutation(({ api }, change: PasswordChange) => changePassword(api, change));
}

export function isWrongPasswordError(error: unknown): boolean {
  return getErrorCode(error) === 'wrong_password';
}
