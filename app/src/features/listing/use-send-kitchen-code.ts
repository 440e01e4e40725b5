import { useApiMutation, type ApiMutation } from '../../api/mutations';
import { currentLanguage } from '../../i18n/i18n';

export const useSendKitchenCode = (): ApiMutation<string, unknown> =>
  useApiMutation<unknown, string>({
    as: 'public',
    refresh: [],
    call: (api, phone) =>
      api.POST('/kitchens/phone/start', { body: { phone, language: currentLanguage() } }),
  });
