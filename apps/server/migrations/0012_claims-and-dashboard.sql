-- A claim shares its swap's id. A swap with no row here is still to be claimed.
create table claims (
  id uuid primary key references replacements,
  status text not null check (status in ('to-claim', 'submitted', 'accepted', 'rejected')),
  reference text check (reference is not null or status in ('to-claim', 'rejected')),
  unit_returned boolean not null,
  note text
);

create index replacements_claimable on replacements (position) include (id, complaint_id)
  where under_warranty and void_reason is null;

-- What the dashboard needs to know of each complaint. `first_time_fix` is null until the complaint
-- is resolved, and for one that nobody visited.
create view complaint_facts_source as
select c.id, c.region_id, u.model_id, c.created_at, c.resolved_at,
  c.resolved_at is not null and not c.sla_breached as sla_met,
  case when c.resolved_at is not null then (
    select count(*) = 1 and c.reopen_count = 0 and not exists (
      select from complaints later
      where later.unit_id = c.unit_id
        and later.created_at - c.resolved_at between interval '1 millisecond' and interval '30 days')
    from visits v
    where v.complaint_id = c.id and v.check_in_at is not null
    having count(*) > 0
  ) end as first_time_fix
from complaints c join units u on u.id = c.unit_id;

-- The view, kept current by the triggers below. A year's figures are then read from two narrow
-- indexes, with no join. There is a row for each complaint and no shared counter to queue for.
create table complaint_facts (
  id uuid primary key,
  region_id uuid not null,
  model_id uuid not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  sla_met boolean not null,
  first_time_fix boolean
) with (autovacuum_vacuum_scale_factor = 0.01);
create index complaint_facts_opened on complaint_facts (created_at, region_id) include (model_id);
create index complaint_facts_resolved on complaint_facts (resolved_at, region_id)
  include (created_at, sla_met, first_time_fix);

-- A complaint also spoils the first-time fix of any resolved on its unit in the 30 days before it.
-- The unit's lock makes two of its complaints take turns, so that each sees the other's change.
create function refresh_complaint_facts(changed complaints) returns void language plpgsql as $$
declare
  affected uuid;
begin
  perform from units where id = changed.unit_id for no key update;
  for affected in
    select id from complaints
    where unit_id = changed.unit_id
      and (id = changed.id or changed.created_at - resolved_at <= interval '30 days')
  loop
    delete from complaint_facts where id = affected;
    insert into complaint_facts select * from complaint_facts_source where id = affected;
  end loop;
end $$;

create function keep_complaint_facts() returns trigger language plpgsql as $$
begin
  case tg_table_name
    when 'visits' then
      perform refresh_complaint_facts(c) from complaints c
      where c.id = new.complaint_id and c.resolved_at is not null;
    when 'units' then
      perform refresh_complaint_facts(c) from complaints c where c.unit_id = new.id;
    when 'complaints' then
      perform refresh_complaint_facts(new);
      if old.unit_id <> new.unit_id then
        perform refresh_complaint_facts(old);
      end if;
  end case;
  return null;
end $$;

create trigger keep_facts_on_insert after insert on complaints
  for each row execute function keep_complaint_facts();
create trigger keep_facts_on_update after update on complaints
  for each row when (
    (old.region_id, old.unit_id, old.resolved_at)
      is distinct from (new.region_id, new.unit_id, new.resolved_at)
    or (new.resolved_at is not null and old.sla_breached <> new.sla_breached))
  execute function keep_complaint_facts();
create trigger keep_facts_on_insert after insert on visits
  for each row when (new.check_in_at is not null) execute function keep_complaint_facts();
create trigger keep_facts_on_update after update on visits
  for each row when (old.check_in_at is distinct from new.check_in_at)
  execute function keep_complaint_facts();
create trigger keep_facts_on_update after update on units
  for each row when (old.model_id <> new.model_id) execute function keep_complaint_facts();

-- For after complaints were loaded with triggers off.
create function rebuild_complaint_facts() returns void language plpgsql as $$
begin
  truncate complaint_facts;
  insert into complaint_facts select * from complaint_facts_source order by created_at;
end $$;

select rebuild_complaint_facts();
