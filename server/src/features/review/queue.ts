import { listingStatuses, matchKey, readPhone, toInstant } from '@tiffin/core';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import { flag, instant, integer, named, optionalText, text } from '../../http/wire';
import { notFound } from '../../refusal';
import { isListed } from '../catalogue/listed';
import { loadVersions } from '../listings/revisions';
import { listing } from '../listings/wire';

export const reviewedKitchen = named(
  'ReviewedKitchen',
  v.object({
    kitchenId: text,
    revisionId: text,
    status: v.picklist([...listingStatuses, 'withdrawn']),
    reviewNote: optionalText,
    submittedAt: instant,
    listing,
    live: v.nullable(listing),
    listed: flag,
    paused: flag,
    hiddenNote: optionalText,
    phoneVerified: flag,
    otherListingsOnPhone: integer,
  }),
);
type Reviewed = v.InferOutput<typeof reviewedKitchen>;
type Page = Promise<{ listings: Reviewed[]; next: string | null }>;

const size = 25;

const kitchens = (db: Db) =>
  db
    .selectFrom('kitchens')
    .innerJoin('revisions', 'revisions.id', 'kitchens.newestRevisionId')
    .select([
      'kitchens.id as kitchenId',
      'newestRevisionId',
      'liveRevisionId',
      'paused',
      'hiddenNote',
      'verifiedPhone',
    ])
    .select((eb) => [
      eb.parens(isListed(eb)).as('listed'),
      eb
        .selectFrom('kitchens as other')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('other.phone', '=', 'revisions.contactPhone')
        .whereRef('other.id', '!=', 'kitchens.id')
        .where('other.removedAt', 'is', null)
        .as('others'),
    ])
    .where('kitchens.removedAt', 'is', null);

async function describe(
  db: Db,
  rows: Awaited<ReturnType<ReturnType<typeof kitchens>['execute']>>,
): Promise<Reviewed[]> {
  const versionsOf = await loadVersions(db, rows);
  return rows.map((row) => {
    const { newest, live } = versionsOf(row);
    return {
      kitchenId: row.kitchenId,
      revisionId: newest.id,
      status: newest.status,
      reviewNote: newest.reviewNote,
      submittedAt: toInstant(newest.createdAt),
      listing: newest.listing,
      live: live?.listing ?? null,
      listed: Boolean(row.listed),
      paused: row.paused === 1,
      hiddenNote: row.hiddenNote,
      phoneVerified: row.verifiedPhone === newest.listing.contactPhone,
      otherListingsOnPhone: row.others ?? 0,
    };
  });
}

export async function reviewQueue({ db }: Context, after?: string): Page {
  const waiting = kitchens(db)
    .select('revisions.id')
    .whereRef('kitchens.id', '=', 'revisions.kitchenId')
    .where('revisions.status', '=', sql.lit('pending'));
  const { rows, next } = await readPage(waiting, {
    by: 'revisions.id',
    after,
    oldestFirst: true,
    size,
  });
  return { listings: await describe(db, rows), next };
}

/** By phone, or by any part of the name. */
export async function searchKitchens(
  { db }: Context,
  { q, after }: { q: string; after?: string },
): Page {
  const phone = readPhone(q);
  const pattern = `%${matchKey(q).replace(/[!%_]/g, '!$&')}%`;
  const matches = kitchens(db)
    .select('kitchens.id')
    .where((eb) =>
      phone ? eb('kitchens.phone', '=', phone) : sql<boolean>`"nameKey" like ${pattern} escape '!'`,
    );
  const { rows, next } = await readPage(matches, { by: 'kitchens.id', after, size });
  return { listings: await describe(db, rows), next };
}

export async function kitchenForReviewer({ db }: Context, id: string): Promise<Reviewed> {
  const [kitchen] = await describe(db, await kitchens(db).where('kitchens.id', '=', id).execute());
  if (!kitchen) throw notFound();
  return kitchen;
}
