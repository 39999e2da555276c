import { i18n } from '.';
import { en } from './en';

function isKnownErrorCode(code: unknown): code is keyof typeof en.errors {
  return typeof code === 'string' && Object.hasOwn(en.errors, code);
}

/** Translates a stored or received error code into the user's words. */
export function getErrorCodeMessage(code: unknown): string {
  return isKnownErrorCode(code) ? i18n.t(`errors.${code}`) : i18n.t('common.unknownError');
}

/** Translates an error by its `code`. Its `message` is for programmers and is never shown. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof Error && 'code' in error ? error.code : null);
}
