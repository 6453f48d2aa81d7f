-- Queued commands that arrived after their author had lost the complaint, or after Close.
-- They are no part of the complaint, or of its audit chain, until a supervisor accepts them.
create table held_work (
  id uuid primary key,
  position bigint generated always as identity,
  complaint_id uuid not null references complaints,
  author_id uuid not null references users,
  name text not null,
  input jsonb not null,
  at timestamptz not null,
  received_at timestamptz not null,
  state text not null check (state in ('held', 'accepted', 'dismissed')),
  obstacle text,
  decided_at timestamptz check ((decided_at is null) = (state = 'held')),
  version bigint not null default new_version()
);
create index held_work_complaint on held_work (complaint_id);
create index held_work_author on held_work (author_id) where state <> 'accepted';
create trigger renew_version before update on held_work
  for each row execute function renew_version();
