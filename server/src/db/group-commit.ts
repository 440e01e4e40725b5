import { CompiledQuery } from 'kysely';
import { endOfTurn } from '../end-of-turn';
import { stateFor } from '../state-for';
import type { Db, Trx } from './database';
import { faultOf } from './faults';

type Work = (trx: Trx) => Promise<unknown>;
type Outcomes = PromiseSettledResult<unknown>[];

// Reads wait for a group, so it stays small.
const largestGroup = 32;

const gathering = stateFor((): { group?: { works: Work[]; outcomes: Promise<Outcomes> } } => ({}));

const [mark, undo, release] = ['savepoint', 'rollback to', 'release'].map((verb) =>
  CompiledQuery.raw(`${verb} work`),
) as [CompiledQuery, CompiledQuery, CompiledQuery];

/** Settles after the first turn of the event loop that brings no more writes. */
async function untilQuiet(works: Work[]): Promise<void> {
  let seen;
  do {
    seen = works.length;
    await endOfTurn();
  } while (works.length > seen);
}

async function runAll(trx: Trx, works: Work[]): Promise<Outcomes> {
  const outcomes: Outcomes = [];
  for (const work of works) {
    await trx.executeQuery(mark);
    try {
      outcomes.push({ status: 'fulfilled', value: await work(trx) });
    } catch (reason) {
      // The database itself has failed, and may have rolled back the whole group.
      if (faultOf(reason) === 'unavailable') throw reason;
      await trx.executeQuery(undo);
      outcomes.push({ status: 'rejected', reason });
    }
    await trx.executeQuery(release);
  }
  return outcomes;
}

/**
 * For SQLite, where a commit waits for the disk and there is one writer: writes that arrive
 * together share a commit, each under its own savepoint. None is answered before that commit.
 */
export async function commitInGroup<T>(db: Db, work: (trx: Trx) => Promise<T>): Promise<T> {
  const state = gathering(db);
  if (!state.group || state.group.works.length === largestGroup) {
    const works: Work[] = [];
    const outcomes = untilQuiet(works).then(() => {
      if (state.group?.works === works) state.group = undefined;
      return db.transaction().execute((trx) => runAll(trx, works));
    });
    state.group = { works, outcomes };
  }
  const { works, outcomes } = state.group;
  const index = works.push(work) - 1;
  const outcome = (await outcomes)[index];
  if (outcome?.status !== 'fulfilled') throw outcome?.reason;
  return outcome.value as T;
}
