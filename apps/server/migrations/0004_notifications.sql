create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  type text not null check (type in (
    'assignment', 'visit-pending', 'sla-breach', 'unassigned', 'part-requested',
    'part-decided', 'ready-to-review', 'reopened', 'work-held')),
  complaint_id uuid not null references complaints,
  once_per text,
  read boolean not null default false,
  created_at timestamptz not null,
  version bigint not null default new_version()
);
create index notifications_inbox on notifications (user_id, position);
create unique index notifications_once on notifications (complaint_id, user_id, type, once_per)
  where once_per is not null;
create trigger renew_version before update on notifications
  for each row execute function renew_version();
