import * as v from 'valibot';
import { route } from '../../http/route';
import { flag } from '../../http/wire';
import { publicJson } from '../catalogue/cache';
import { about, aboutService } from './about';

export const serviceRoutes = [
  route(
    'GET /health',
    { summary: 'Whether the database answers', access: 'anyone', answer: v.object({ ok: flag }) },
    // A public answer reads the catalogue's version from the database on every call.
    (ctx) => publicJson(ctx, 'health', () => Promise.resolve({ ok: true })),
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
