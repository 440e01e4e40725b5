import * as v from 'valibot';
import { route } from '../../http/route';
import { flag, integer, optionalText } from '../../http/wire';
import { catalogueEdition } from '../catalogue/version';

export const serviceRoutes = [
  route(
    'GET /health',
    { summary: 'Whether the database answers', access: 'anyone', answer: v.object({ ok: flag }) },
    async (ctx) => {
      await catalogueEdition(ctx);
      return { ok: true };
    },
  ),
  route(
    'GET /service',
    {
      summary: "The mode, the server's time and the operator's contact",
      access: 'anyone',
      answer: v.object({ demo: flag, now: integer, contact: optionalText }),
    },
    ({ settings, now }) => ({
      demo: settings.mode === 'demo',
      now: now(),
      contact: settings.contact,
    }),
  ),
];
