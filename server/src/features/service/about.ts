import * as v from 'valibot';
import type { Context } from '../../context';
import { flag, integer, optionalText } from '../../http/wire';

export const about = v.object({ demo: flag, now: integer, contact: optionalText });

export const aboutService = ({ settings, now }: Context): v.InferOutput<typeof about> => ({
  demo: settings.mode === 'demo',
  now: now(),
  contact: settings.contact,
});
