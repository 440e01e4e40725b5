import {
  earliestPendingStart,
  ownerSeesContact,
  statusOn,
  toInstant,
  type IsoDate,
} from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Db } from '../../db/database';
import { paged, pageOf } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { notFound } from '../../refusal';
import { isListedOrPaused } from '../catalogue/listed';
import { belongsTo, holderOf, mealsOf, type Holder, type Party, type RequestRow } from './rows';
import type { RequestPage, RequestView } from './wire';

/** The phone and notes as the kitchen may see them. Her regulars are her own notebook. */
export function contactForOwner(
  request: RequestRow & { userPhone: string | null },
  isHidden: boolean,
  day: IsoDate,
): { phone: string | null; address: string | null } {
  const visible = request.userId === null || (!isHidden && ownerSeesContact(request, day));
  return visible
    ? { phone: request.userPhone ?? request.regularPhone, address: request.addressNotes }
    : { phone: null, address: null };
}

const requestsOf = (db: Db, holder: Holder) =>
  db
    .selectFrom('requests')
    .innerJoin('kitchens', 'kitchens.id', 'requests.kitchenId')
    .innerJoin('revisions', (join) =>
      join.on((eb) =>
        eb('revisions.id', '=', eb.fn.coalesce('liveRevisionId', 'newestRevisionId')),
      ),
    )
    .innerJoin('areas', 'areas.id', 'requests.areaId')
    .leftJoin('users', 'users.id', 'requests.userId')
    .selectAll('requests')
    .select([
      'revisions.name as kitchenName',
      'contactPhone',
      'hiddenNote',
      'areas.name as areaName',
      'users.phone as userPhone',
    ])
    .select((eb) => eb.parens(isListedOrPaused(eb)).as('kitchenListed'))
    .where(...belongsTo(holder));
type Requests = ReturnType<typeof requestsOf>;

function toView(
  row: Awaited<ReturnType<Requests['executeTakeFirstOrThrow']>>,
  party: Party,
  day: IsoDate,
): RequestView {
  const contact =
    party.kind === 'owner'
      ? contactForOwner(row, row.hiddenNote !== null, day)
      : { phone: row.userPhone, address: row.addressNotes };
  return {
    id: row.id,
    userId: row.userId,
    kitchenId: row.kitchenId,
    kitchenName: row.kitchenName,
    name: row.name,
    mealsPerDay: row.mealsPerDay,
    monthlyPrice: row.monthlyPrice,
    startDate: row.startDate,
    lastDay: row.lastDay,
    areaId: row.areaId,
    areaName: row.areaName,
    declineReason: row.declineReason,
    replacesId: row.replacesId,
    kitchenPhone: row.contactPhone,
    kitchenListed: Boolean(row.kitchenListed),
    dinerPhone: contact.phone,
    addressNotes: contact.address,
    meals: mealsOf(row),
    status: statusOn(row, day),
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
  };
}

const readOne = prepared((db, values: Holder & { id: string }) =>
  requestsOf(db, values).where('requests.id', '=', values.id),
);

export async function viewRequest(ctx: Context, party: Party, id: string): Promise<RequestView> {
  const [row] = await readOne(ctx.db, { id, ...holderOf(party) });
  if (!row) throw notFound();
  return toView(row, party, today(ctx));
}

export const requestGroups = ['waiting', 'running', 'past'] as const;
type Group = (typeof requestGroups)[number];

function inGroup(requests: Requests, group: Group, day: IsoDate): Requests {
  return requests.where((eb) => {
    const waiting = eb('requests.status', '=', 'pending').and(
      'startDate',
      '>=',
      earliestPendingStart(day),
    );
    const running = eb('requests.status', '=', 'accepted').or(
      eb('requests.status', '=', 'ended').and('lastDay', '>=', day),
    );
    return { waiting, running, past: eb.not(eb.or([waiting, running])) }[group];
  });
}

const by = 'requests.id';

const readDiners = prepared((db, values: Holder & { after?: string }) =>
  paged(requestsOf(db, values).where('requests.userId', 'is not', null), {
    by,
    after: values.after,
  }),
);

/** Newest first. A `group` brings in the kitchen's regulars too. */
export async function listRequests(
  ctx: Context,
  party: Party,
  { group, after }: { group?: Group; after?: string },
): Promise<RequestPage> {
  const day = today(ctx);
  const holder = holderOf(party);
  const { rows, next } = pageOf(
    await (group
      ? paged(inGroup(requestsOf(ctx.db, holder), group, day), { by, after }).execute()
      : readDiners(ctx.db, { after, ...holder })),
  );
  return { requests: rows.map((row) => toView(row, party, day)), next };
}
