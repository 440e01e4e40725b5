import type { Answer } from './answers';
import { clockOffset } from './clock';
import { useApiQuery } from './queries';

export const serviceKey = ['public', 'service'] as const;

/** Whether this is a demo, and the operator's contact. Each answer also sets the app's clock. */
export function useService(): Answer<'/service'> | undefined {
  return useApiQuery({
    key: serviceKey,
    stored: true,
    async call(api) {
      const reply = await api.GET('/service');
      if (reply.data) clockOffset.set(reply.data.now - Date.now());
      return reply;
    },
  }).data;
}
