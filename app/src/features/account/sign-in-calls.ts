import { t } from 'i18next';
import { hasCode } from '../../api/api-error';
import { useApiMutation, type ApiMutation } from '../../api/mutations';
import { dinerSession, type DinerSession } from '../../api/sessions';
import { errorText } from '../../components/errors';
import { currentLanguage } from '../../i18n/i18n';

export const useSendCode = (): ApiMutation<string, unknown> =>
  useApiMutation<unknown, string>({
    as: 'public',
    refresh: [],
    call: (api, phone) => api.POST('/auth/start', { body: { phone, language: currentLanguage() } }),
  });

export const useVerifyCode = (phone: string): ApiMutation<string, DinerSession> =>
  useApiMutation<DinerSession, string>({
    as: 'public',
    refresh: [],
    call: (api, code) =>
      api.POST('/auth/verify', { body: { phone, code, language: currentLanguage() } }),
    onSuccess: dinerSession.set,
  });

export const signInErrorText = (error: unknown): string =>
  hasCode(error, 'unreachable') || hasCode(error, 'unavailable')
    ? t('account.unreachable')
    : errorText(error);
