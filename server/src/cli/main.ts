#!/usr/bin/env node
import { areaNameField, fieldErrorsOf, languages, phoneField } from '@tiffin/core';
import { en } from '@tiffin/core/locales/en';
import { Command, InvalidArgumentError, Option } from 'commander';
import * as v from 'valibot';
import { version } from '../../../package.json';
import { OperatorError } from '../operator-error';
import { Refusal } from '../refusal';
import { addReviewer, createArea, printReviewers, removeReviewer } from './city';
import { move, printStatus, renewKeys, restoreBackup, takeBackup } from './data';
import { demo } from './demo';
import { serve } from './serve';
import { printTemplates, sendTestSms } from './sms';

/** Reads an argument by the same rule as the app's form. */
const as =
  (field: v.GenericSchema<string>) =>
  (typed: string): string => {
    const parsed = v.safeParse(field, typed);
    if (parsed.success) return parsed.output;
    throw new InvalidArgumentError(en.fieldErrors[fieldErrorsOf(parsed.issues).body ?? 'invalid']);
  };
const phone = ['<phone>', 'an Indian mobile number', as(phoneField)] as const;

const tiffin = new Command('tiffin')
  .description(
    'Home Tiffin. Settings come from the environment; TIFFIN_DATA_DIR names the data folder.',
  )
  .version(version);

tiffin
  .command('demo')
  .description('run a sample city that sends no SMS')
  .option('--empty', 'areas and a reviewer, but no kitchens')
  .action(demo);
tiffin.command('serve').description('run in production').action(serve);
tiffin
  .command('status')
  .description('show what can go wrong quietly; exit 1 if something has')
  .action(printStatus);

const reviewer = tiffin.command('reviewer').description('say who reviews listings');
reviewer
  .command('add')
  .description('make a phone a reviewer')
  .argument(...phone)
  .action(addReviewer);
reviewer
  .command('remove')
  .description('take that away, at once')
  .argument(...phone)
  .action(removeReviewer);
reviewer.command('list').description("print the reviewers' phones").action(printReviewers);

tiffin
  .command('area')
  .description('manage areas')
  .command('add')
  .description('add a delivery area')
  .argument('<name>', 'its name', as(areaNameField))
  .action(createArea);

const sms = tiffin.command('sms').description('set up the SMS provider');
sms
  .command('test')
  .description('send one message through the provider')
  .argument(...phone)
  .action(sendTestSms);
sms
  .command('templates')
  .description('print the texts to register')
  .addOption(new Option('--language <code>', 'only this language').choices(languages))
  .action(printTemplates);

tiffin
  .command('backup')
  .description('save a checked copy, keys included, even while serving')
  .argument('<file>')
  .action(takeBackup);
tiffin
  .command('restore')
  .description('put a backup into a stopped service')
  .argument('<file>')
  .action(restoreBackup);
tiffin
  .command('keys')
  .description('manage the signing keys')
  .command('replace')
  .description('replace leaked or lost keys, and sign everyone out')
  .action(renewKeys);
tiffin
  .command('move')
  .description('copy a stopped SQLite service into the empty database at DATABASE_URL')
  .action(move);

/** A stack only for the code's own faults. Those of the system and the database carry a code. */
function explain(error: unknown): unknown {
  if (error instanceof Refusal) return en.errors[error.code];
  if (error instanceof OperatorError) return error.message;
  return error instanceof Error && 'code' in error ? error.message || error.code : error;
}

// The database and its backups hold people's phones and addresses.
process.umask(0o077);
tiffin.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});
