-- The regions that a user no longer supervises. Work that they had queued there is held.
create table former_supervisors (
  user_id uuid not null references users,
  region_id uuid not null references regions,
  left_at timestamptz not null default now(),
  primary key (user_id, region_id)
);

create function record_former_supervisor() returns trigger language plpgsql as $$
begin
  insert into former_supervisors (user_id, region_id) values (old.id, old.region_id)
  on conflict (user_id, region_id) do update set left_at = now();
  return null;
end $$;

create trigger record_former_supervisor after update of role, region_id on users for each row
  when (old.role = 'supervisor' and (old.role, old.region_id) is distinct from (new.role, new.region_id))
  execute function record_former_supervisor();
