-- A complaint's events form a hash chain, numbered by `seq`. Other events have neither.
create table audit_events (
  id uuid primary key,
  complaint_id uuid references complaints,
  seq integer check ((seq is null) = (complaint_id is null)),
  actor_id uuid references users,
  action text not null,
  from_status text,
  to_status text,
  detail text,
  changes jsonb not null,
  at timestamptz not null,
  received_at timestamptz not null,
  previous_hash text,
  hash text not null,
  unique (complaint_id, seq)
);

create function refuse_rewrite() returns trigger language plpgsql as $$
begin
  raise exception '% can only be added to', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on audit_events
  for each statement execute function refuse_rewrite();
create trigger append_only before update or delete or truncate on work_logs
  for each statement execute function refuse_rewrite();

-- The first answer to each command, kept for good: a phone may resend after any length of time.
create table receipts (
  user_id uuid not null references users,
  key text collate "C" not null,
  answer jsonb not null,
  primary key (user_id, key)
);
