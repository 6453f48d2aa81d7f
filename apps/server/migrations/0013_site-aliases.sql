-- `id` was given to a customer or unit that turned out to exist already as `target_id`.
create table site_aliases (
  id uuid primary key,
  target_id uuid not null
);
