import { type Kysely, sql } from 'kysely';

export async function createCalendarTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table calendar_days (
      source text not null check (source in ('official', 'computed')),
      region_id text not null,
      date date not null,
      imsak text not null,
      sunrise text not null,
      dhuhr text not null,
      asr text not null,
      maghrib text not null,
      isha text not null,
      primary key (source, region_id, date)
    )`.execute(database);

  await sql`
    create table calendar_fetches (
      id integer generated always as identity primary key,
      source text not null,
      region_id text not null,
      started_at timestamptz not null,
      is_finished boolean not null default false
    )`.execute(database);

  await sql`create index on calendar_fetches (source, region_id, started_at)`.execute(database);
}
