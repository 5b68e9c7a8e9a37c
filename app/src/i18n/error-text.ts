import { isMessageCode, messageText } from '@paband/core/messages/catalog';
import { ApiError } from '../services/api/api-error';
import { usePreferences } from '../services/preferences/preferences';
import { StoreFullError, StoreLockedError } from '../services/storage/errors';
import { i18n } from './i18n';

/** What to tell the user about anything that was thrown. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof StoreFullError) return i18n.t('storage.full', { ns: 'device' });
  if (error instanceof StoreLockedError) return i18n.t('storage.locked', { ns: 'device' });
  return i18n.t('state.unexpected');
}

/** A schema's errors are message codes; the server's are already in words. */
export function inWords(message: string): string {
  return isMessageCode(message)
    ? messageText(message, usePreferences.getState().language)
    : message;
}
