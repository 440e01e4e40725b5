import * as v from 'valibot';
import { route } from '../../http/route';
import { flag } from '../../http/wire';
import { catalogueEdition } from '../catalogue/version';
import { about, aboutService } from './about';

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
      answer: about,
    },
    aboutService,
  ),
];
