-- What the jobs look for, however many complaints and visits are done with.
create index complaints_awaiting_breach on complaints (due_at)
  where resolved_at is null and not sla_breached;
create index visits_awaiting_reminder on visits (planned_at)
  where not reminded and check_in_at is null and cancel_reason is null;

-- True once one of the user's devices has said that it raised the notification.
alter table notifications add column delivered boolean not null default false;

-- A device is registered for as long as its session lasts. However a session ends, the user's
-- `push_token` moves to another of their devices, or is cleared when there is none.
alter table sessions add column device_token text;

create function follow_devices() returns trigger language plpgsql as $$
begin
  update users
  set push_token = coalesce(new.device_token, (
    select device_token from sessions
    where user_id = old.user_id and device_token is not null
    order by last_used_at desc limit 1))
  where id = old.user_id;
  return null;
end $$;

create trigger follow_devices after update of device_token or delete on sessions
  for each row execute function follow_devices();

create function forget_devices() returns trigger language plpgsql as $$
begin
  update sessions set device_token = null where user_id = new.id;
  return null;
end $$;

create trigger forget_devices after update of active on users
  for each row when (old.active and not new.active) execute function forget_devices();
