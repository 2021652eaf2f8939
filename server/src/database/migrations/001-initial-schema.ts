import { type Kysely, sql } from 'kysely';

const ADMINISTRATION_TABLES = sql`
  create table server_settings (
    name text primary key,
    value text not null
  );

  create table kiosks (
    id uuid primary key,
    name text not null,
    code_hash bytea not null unique,
    created_at timestamptz not null default now(),
    last_seen_at timestamptz,
    revoked_at timestamptz
  );

  create table users (
    email text primary key,
    password_hash text not null,
    created_at timestamptz not null default now()
  );

  create table user_sessions (
    token_hash bytea primary key,
    email text not null references users on delete cascade,
    expires_at timestamptz not null,
    -- Not jsonb, which refuses the NUL character that a refused form may hold.
    flash json
  );
`;

const PEOPLE_TABLES = sql`
  create table people (
    id uuid primary key default gen_random_uuid(),
    subject_type text not null check (subject_type in ('employee', 'guest')),
    code text,
    name text,
    search_text text not null default '',
    is_active boolean not null default true,
    consent_date date,
    face_data_deleted_at timestamptz,
    company text,
    phone text,
    host_employee text,
    purpose text,
    note text,
    created_at timestamptz not null default now(),
    check (subject_type = 'guest' or (code is not null and name is not null))
  );
  create unique index people_code_key on people (lower(code));
  create index on people (subject_type, search_text);

  create table enrollment_photos (
    id uuid primary key default gen_random_uuid(),
    person_id uuid not null references people,
    source_hash bytea not null,
    image bytea not null,
    embedding bytea not null,
    embedding_model text not null,
    created_at timestamptz not null default clock_timestamp(),
    unique (person_id, source_hash)
  );

  create table templates (
    person_id uuid primary key references people,
    subject_type text not null,
    embedding bytea,
    revision bigserial unique
  );

  create table guest_edits (
    id uuid primary key,
    guest_id uuid not null references people,
    received_at timestamptz not null default now()
  );

  create table imports (
    id uuid primary key default gen_random_uuid(),
    file_name text not null,
    row_count integer not null,
    unused_photo_names text[] not null,
    is_running boolean not null default true,
    updated_at timestamptz not null default now()
  );

  create table import_rows (
    import_id uuid not null references imports on delete cascade,
    row_number integer not null,
    code text not null,
    name text not null,
    outcome text not null,
    problem text,
    primary key (import_id, row_number)
  );
`;

const EVENT_TABLES = sql`
  create table events (
    id uuid primary key,
    kiosk_id uuid references kiosks,
    captured_at timestamptz not null,
    sent_at timestamptz,
    received_at timestamptz not null default now(),
    subject_type text not null check (subject_type in ('employee', 'guest')),
    direction text not null check (direction in ('auto', 'in', 'out')),
    is_special boolean not null default false,
    special_reason text,
    special_note text,
    liveness_score double precision,
    recognition_threshold double precision,
    match_score double precision,
    matched_person_id uuid references people,
    reply jsonb,

    person_id uuid references people,
    occurred_at timestamptz not null,
    is_void boolean not null default false,
    decision text check (decision in ('pending', 'approved', 'declined')),
    version integer not null default 0,

    resolved_direction text check (resolved_direction in ('in', 'out')),
    is_duplicate boolean not null default false,
    shift_id uuid,
    ends_overnight_shift boolean not null default false,
    is_unpaired boolean not null default false,
    status text not null generated always as (
      case
        when is_void then 'void'
        when decision = 'declined' then 'declined'
        when person_id is null then 'unrecognised'
        when is_duplicate then 'duplicate'
        else 'counted'
      end
    ) stored,

    check (is_special = (special_reason is not null) and is_special = (decision is not null))
  );
  create index on events (person_id, occurred_at, id);
  create index on events (occurred_at, id);
  create index on events (shift_id, occurred_at) where resolved_direction = 'out';
  create index on events (decision, occurred_at) where decision is not null;
  create index on events (person_id, occurred_at) where ends_overnight_shift;
  create index on events (occurred_at) where is_unpaired;
  create index on events (status, occurred_at) where status <> 'counted';

  create table event_faces (
    event_id uuid primary key references events,
    image bytea not null,
    embedding bytea not null,
    created_at timestamptz not null default now()
  );
  -- Neither column compresses, so PostgreSQL need not try.
  alter table event_faces alter image set storage external, alter embedding set storage external;
  create index on event_faces (created_at);

  create table event_changes (
    id bigint generated always as identity primary key,
    event_id uuid not null references events,
    action text not null,
    comment text,
    previous_person_id uuid references people,
    person_id uuid references people,
    previous_occurred_at timestamptz not null,
    occurred_at timestamptz not null,
    user_email text not null,
    created_at timestamptz not null default now()
  );
  create index on event_changes (event_id, id);

  create table review_items (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events,
    kind text not null,
    note text not null default '',
    candidate_ids uuid[] not null default '{}',
    created_at timestamptz not null default now(),
    resolution text,
    resolved_by text,
    resolved_at timestamptz,
    unique (event_id, kind, note)
  );
  create index on review_items (created_at) where resolved_at is null;
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statements of [ADMINISTRATION_TABLES, PEOPLE_TABLES, EVENT_TABLES]) {
    await statements.execute(database);
  }
}
