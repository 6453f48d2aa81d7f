create extension if not exists pg_trgm;

-- A version is a random 48-bit number. Devices compare versions only for equality.
create function new_version() returns bigint
  language sql volatile
  return ('x' || right(gen_random_uuid()::text, 12))::bit(48)::bigint;

create function renew_version() returns trigger language plpgsql as $$
begin
  new.version := new_version();
  return new;
end $$;

-- Holds one row in a database that `npm run dev` filled. Production refuses such a database.
create table sample_marker (filled boolean primary key);

create table regions (
  id uuid primary key,
  name text not null check (name <> '')
);
create unique index regions_name_key on regions (lower(name));

create table users (
  id uuid primary key,
  external_id text not null unique check (external_id <> ''),
  name text not null check (name <> ''),
  role text check (role in ('technician', 'supervisor', 'admin')),
  region_id uuid references regions,
  active boolean not null,
  password_hash text,
  must_change_password boolean not null default true,
  push_token text,
  last_contact_at timestamptz,
  check (role is null or role = 'admin' or region_id is not null)
);
create index users_region on users (region_id, role);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  refresh_token_hash text not null unique,
  last_used_at timestamptz not null
);
create index sessions_user on sessions (user_id);

create table sign_in_guesses (
  username text not null,
  address text not null,
  count integer not null,
  since timestamptz not null,
  primary key (username, address)
);
create index sign_in_guesses_since on sign_in_guesses (since);

create table models (
  id uuid primary key,
  name text not null check (name <> ''),
  manufacturer text,
  warranty_months integer not null check (warranty_months between 0 and 600),
  archived boolean not null
);
create unique index models_name_key on models (lower(name));

create table parts (
  id uuid primary key,
  code text not null check (code <> ''),
  name text not null check (name <> ''),
  archived boolean not null
);
create unique index parts_code_key on parts (lower(code));

create table resolution_phrases (
  id uuid primary key,
  text text not null check (text <> ''),
  archived boolean not null
);

create table sla_rules (
  id uuid primary key default gen_random_uuid(),
  priority text not null unique check (priority in ('P1', 'P2', 'P3')),
  resolve_hours integer not null check (resolve_hours > 0)
);

-- The version of each catalogue page that devices hold, such as `models/a`.
create table catalogue_pages (
  key text primary key,
  version bigint not null default new_version()
);

-- Arguments: the catalogue's name, and the column and prefix length that name a row's page.
-- `changed` is the statement's transition table, so an import renews each page once.
create function renew_catalogue_pages() returns trigger language plpgsql as $$
begin
  insert into catalogue_pages (key)
  select distinct tg_argv[0] || '/' || coalesce(left(to_jsonb(c) ->> tg_argv[1], tg_argv[2]::int), '')
  from changed c
  order by 1
  on conflict (key) do update set version = new_version();
  return null;
end $$;

create procedure page_catalogue(source regclass, catalogue text, page_column text, prefix int)
language plpgsql as $$
declare
  moment record;
begin
  for moment in
    select * from (values ('insert', 'new'), ('update', 'new'), ('update', 'old')) m (event, side)
  loop
    execute format(
      'create trigger %I after %s on %s referencing %s table as changed
       for each statement execute function renew_catalogue_pages(%L, %L, %L)',
      concat_ws('_', 'renew_pages', moment.event, moment.side),
      moment.event, source, moment.side, catalogue, page_column, prefix);
  end loop;
end $$;

call page_catalogue('regions', 'regions', 'id', 0);
call page_catalogue('models', 'models', 'id', 1);
call page_catalogue('parts', 'parts', 'id', 1);
call page_catalogue('resolution_phrases', 'resolutionPhrases', 'id', 0);
call page_catalogue('sla_rules', 'slaRules', 'id', 0);

-- People are paged by region. Passwords and contact times change no page.
create function renew_people_pages() returns trigger language plpgsql as $$
begin
  insert into catalogue_pages (key)
  select distinct 'people/' || region_id
  from unnest(array[old.region_id, new.region_id]) region_id
  where region_id is not null
  order by 1
  on conflict (key) do update set version = new_version();
  return null;
end $$;

create trigger renew_pages after insert or update of name, role, region_id, active on users
  for each row execute function renew_people_pages();

insert into sla_rules (priority, resolve_hours) values ('P1', 24), ('P2', 72), ('P3', 168);

insert into resolution_phrases (id, text, archived)
select gen_random_uuid(), phrase, false
from unnest(array[
  'Cleaned the panels; output is back to normal',
  'Remade a loose DC connector',
  'Replaced the blown fuse',
  'Replaced the faulty unit and tested it',
  'Reset the inverter and cleared the fault',
  'Repaired the damaged cable'
]) phrase;
