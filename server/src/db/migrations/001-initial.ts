import { sql, type Kysely } from 'kysely';

// Plain SQL that both engines run. db/tables.ts says what the columns mean.
const schema = `
create table "service" (
  "id" integer primary key check ("id" = 1),
  "mode" text not null,
  "keyFingerprint" text not null,
  "catalogueVersion" bigint not null
);

create table "users" (
  "id" text primary key,
  "phone" text not null unique,
  "isReviewer" integer not null,
  "language" text not null,
  "createdAt" bigint not null,
  "signedInAt" bigint
);
create index "users_reviewers" on "users" ("phone") where "isReviewer" = 1;

create table "sessions" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "expiresAt" bigint not null
);
create index "sessions_user" on "sessions" ("userId");

create table "codes" (
  "id" text primary key,
  "phone" text not null,
  "purpose" text not null,
  "hash" text not null,
  "expiresAt" bigint not null
);
create index "codes_phone" on "codes" ("phone");

create table "attempts" (
  "key" text not null,
  "turn" bigint not null,
  "at" bigint not null,
  "counted" integer not null,
  "expiresAt" bigint not null,
  primary key ("key", "turn")
);
create index "attempts_counted" on "attempts" ("key", "counted", "turn");

create table "idempotencyKeys" (
  "hash" text primary key,
  "createdId" text not null,
  "expiresAt" bigint not null
);
create index "idempotencyKeys_created" on "idempotencyKeys" ("createdId");

create table "outbox" (
  "id" text primary key,
  "recipient" text not null,
  "kitchenId" text,
  "template" text not null,
  "language" text not null,
  "sealedVars" text not null,
  "priority" integer not null,
  "status" text not null,
  "tries" integer not null default 0,
  "lastError" text,
  "notBefore" bigint not null,
  "expiresAt" bigint not null,
  "createdAt" bigint not null,
  "finishedAt" bigint
);
create index "outbox_due" on "outbox" ("status", "priority", "notBefore");
create index "outbox_recipient" on "outbox" ("recipient");

create table "areas" (
  "id" text primary key,
  "name" text not null,
  "nameKey" text not null unique,
  "active" integer not null
);

create table "areaSuggestions" (
  "id" text primary key,
  "name" text not null,
  "nameKey" text not null unique,
  "count" integer not null
);
create index "areaSuggestions_count" on "areaSuggestions" ("count");

create table "kitchens" (
  "id" text primary key,
  "phone" text not null,
  "verifiedPhone" text,
  "nameKey" text not null,
  "manageCodeHash" text not null,
  "newestRevisionId" text not null,
  "liveRevisionId" text,
  "hiddenNote" text,
  "paused" integer not null default 0,
  "full" integer not null default 0,
  "cutoffs" text not null,
  "language" text not null,
  "nudgedAt" bigint not null default 0,
  "createdAt" bigint not null,
  "updatedAt" bigint not null,
  "removedAt" bigint
);
create index "kitchens_phone" on "kitchens" ("phone");
create index "kitchens_search" on "kitchens" ("id", "nameKey", "phone") where "removedAt" is null;

create table "revisions" (
  "id" text primary key,
  "kitchenId" text not null references "kitchens",
  "name" text not null,
  "contactPhone" text not null,
  "diet" text not null,
  "priceOneMeal" integer,
  "priceTwoMeal" integer,
  "priceThreeMeal" integer,
  "fssaiNumber" text,
  "status" text not null,
  "reviewNote" text,
  "liveFrom" text,
  "createdAt" bigint not null,
  "menu" text not null
);
create index "revisions_live" on "revisions" ("kitchenId", "liveFrom");
create index "revisions_queue" on "revisions" ("id") where "status" = 'pending';

create table "revisionAreas" (
  "revisionId" text not null references "revisions",
  "areaId" text not null references "areas",
  "position" integer not null,
  primary key ("revisionId", "areaId")
);

create table "ownerSessions" (
  "id" text primary key,
  "kitchenId" text not null references "kitchens",
  "expiresAt" bigint not null
);
create index "ownerSessions_kitchen" on "ownerSessions" ("kitchenId");

create table "hiddenSpells" (
  "id" text primary key,
  "kitchenId" text not null references "kitchens",
  "from" text not null,
  "until" text
);
create index "hiddenSpells_kitchen" on "hiddenSpells" ("kitchenId");

create table "closures" (
  "kitchenId" text not null references "kitchens",
  "date" text not null,
  "meal" text not null,
  primary key ("kitchenId", "date", "meal")
);

create table "requests" (
  "id" text primary key,
  "kitchenId" text not null references "kitchens",
  "userId" text references "users" on delete cascade,
  "regularPhone" text,
  "name" text not null,
  "mealsPerDay" integer not null check ("mealsPerDay" between 1 and 3),
  "meals" text not null,
  "monthlyPrice" integer,
  "startDate" text not null,
  "areaId" text not null references "areas",
  "addressNotes" text not null,
  "status" text not null,
  "declineReason" text,
  "replacesId" text,
  "firstDate" text,
  "firstMeal" text,
  "lastDay" text,
  "closedOn" text,
  "createdAt" bigint not null,
  "updatedAt" bigint not null,
  check (("status" = 'ended') = ("lastDay" is not null)),
  check (("status" in ('accepted', 'ended')) = ("firstDate" is not null))
);
create unique index "requests_one_open" on "requests" ("userId", "kitchenId")
  where "status" = 'accepted' or ("status" = 'pending' and "replacesId" is null);
create unique index "requests_one_change" on "requests" ("replacesId")
  where "status" = 'pending' and "replacesId" is not null;
create index "requests_user" on "requests" ("userId", "kitchenId");
create index "requests_notes" on "requests" ("closedOn") where "closedOn" is not null and "addressNotes" != '';
create index "requests_kitchen" on "requests" ("kitchenId", "id");
create index "requests_open" on "requests" ("kitchenId", "closedOn");
create index "requests_pending" on "requests" ("kitchenId", "startDate", "createdAt")
  where "status" = 'pending';
create index "requests_waiting" on "requests" ("createdAt") where "status" = 'pending';

create table "skips" (
  "requestId" text not null references "requests" on delete cascade,
  "date" text not null,
  "meal" text not null,
  primary key ("requestId", "date", "meal")
);

create table "departures" (
  "id" text primary key,
  "kitchenId" text not null references "kitchens",
  "areaId" text not null references "areas",
  "meals" text not null,
  "date" text not null
);
create index "departures_kitchen" on "departures" ("kitchenId", "date");

create table "demand" (
  "week" text not null,
  "areaId" text not null references "areas",
  "requests" integer not null,
  primary key ("week", "areaId")
);

create table "reports" (
  "id" text primary key,
  "kitchenId" text not null references "kitchens",
  "userId" text not null references "users" on delete cascade,
  "reason" text not null,
  "note" text not null,
  "createdAt" bigint not null,
  unique ("kitchenId", "userId")
);
create index "reports_user" on "reports" ("userId");

create table "reviewLog" (
  "id" text primary key,
  "reviewerId" text references "users" on delete set null,
  "action" text not null,
  "kitchenId" text references "kitchens",
  "subject" text not null,
  "note" text,
  "createdAt" bigint not null
);
create index "reviewLog_reviewer" on "reviewLog" ("reviewerId")
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of schema.split(';')) await sql.raw(statement).execute(db);
}
