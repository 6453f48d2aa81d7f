create extension if not exists btree_gin;

-- The list is newest first, for each kind of scope.
create index complaints_newest on complaints (created_at, id);
create index complaints_newest_by_region on complaints (region_id, created_at, id);
-- With the region here too, a supervisor's filter by assignee needs no second index.
create index complaints_newest_by_assignee on complaints (assignee_id, created_at, id, region_id);
create index complaints_newest_by_creator on complaints (created_by, created_at, id);

-- The queues hold only unclosed complaints, which stay few however many are closed.
create index complaints_queued on complaints (created_at, id) where status <> 'Closed';
create index complaints_queued_by_region on complaints (region_id, created_at, id)
  where status <> 'Closed';
create index part_requests_to_decide on part_requests (complaint_id) where status = 'requested';

-- Without it, a newest-first scan for status = 'Closed' would first read every unclosed row.
create index complaints_newest_closed on complaints (created_at, id) where status = 'Closed';

create index complaints_by_resolve_time on complaints (resolved_at) where resolved_at is not null;
create index units_of_model on units (model_id);
create index visits_by_date on visits (coalesce(check_in_at, planned_at));
create index visits_recorded_late on visits (coalesce(check_in_at, planned_at), received_at)
  where received_at - coalesce(check_in_at, planned_at) > interval '12 hours';
create statistics visits_lateness on (received_at - coalesce(check_in_at, planned_at)) from visits;

-- One narrow row for each complaint, kept by the triggers below. Folded texts hold no space or
-- plus sign, so no match spans two of them, and whatever follows the plus is the phone number.
create table complaint_search (
  id uuid primary key references complaints on delete cascade,
  region_id uuid not null,
  created_at timestamptz not null,
  closed boolean not null,
  text text not null
);
-- Starting a parallel worker takes longer than a search does.
alter table complaint_search set (parallel_workers = 0);

create function site_text(name_folded text, serials_folded text, phone_digits text) returns text
  language sql immutable parallel safe
  return name_folded || ' ' || serials_folded || ' +' || phone_digits;

-- Trigrams cannot find one or two characters, so every pair is indexed as well. The cost tells the
-- planner to read pairs from the index rather than work them out for each row.
create function character_pairs(folded text) returns tsvector
  language sql immutable parallel safe cost 10000
  return array_to_tsvector(array(
    select substr(folded, start, 2) from generate_series(1, length(folded)) start));

create index complaint_search_newest on complaint_search (created_at, id);
create index complaint_search_newest_by_region on complaint_search (region_id, created_at, id);
-- Every search reads the whole pending list, so it is kept short.
create index complaint_search_text on complaint_search
  using gin (region_id, closed, text gin_trgm_ops, character_pairs(text))
  with (gin_pending_list_limit = 256);

create view complaint_search_source as
  select c.id, c.region_id, c.created_at, c.status = 'Closed' as closed,
    regexp_replace(lower(c.ticket_no collate "C"), '[[:punct:][:space:]]', '', 'g')
      || ' ' || site_text(cu.name_folded, u.serials_folded, cu.phone_digits) as text
  from complaints c
  join customers cu on cu.id = c.customer_id
  join units u on u.id = c.unit_id;

-- For rows that were loaded with triggers off. An index is far quicker to build than to grow.
create procedure rebuild_complaint_search() language plpgsql as $$
declare
  create_text_index text := pg_get_indexdef('complaint_search_text'::regclass);
begin
  truncate complaint_search;
  drop index complaint_search_text;
  insert into complaint_search select * from complaint_search_source order by created_at;
  execute create_text_index;
  analyze complaint_search;
end $$;

-- Locks before it reads, so that a rename and a swap made at the same moment both arrive.
create function refresh_complaint_search(ids uuid[]) returns void language plpgsql as $$
begin
  perform from complaint_search where id = any(ids) order by id for no key update;
  insert into complaint_search select * from complaint_search_source where id = any(ids)
  on conflict (id) do update set (region_id, created_at, closed, text)
    = (excluded.region_id, excluded.created_at, excluded.closed, excluded.text);
end $$;

-- A rename or swap cannot see a complaint that is not yet committed, so it is made to wait for it.
create function hold_sites_of(ids uuid[]) returns void language plpgsql as $$
begin
  perform from complaints c
    join units u on u.id = c.unit_id
    join customers cu on cu.id = c.customer_id
  where c.id = any(ids) for share of u, cu;
end $$;

create function search_new_complaints() returns trigger language plpgsql as $$
declare
  ids uuid[] := array(select id from added);
begin
  perform hold_sites_of(ids);
  perform refresh_complaint_search(ids);
  return null;
end $$;

create function search_changed_row() returns trigger language plpgsql as $$
begin
  case tg_table_name
    when 'customers' then
      perform refresh_complaint_search(array(select id from complaints where customer_id = new.id));
    when 'units' then
      perform refresh_complaint_search(array(select id from complaints where unit_id = new.id));
    when 'complaints' then
      if new.unit_id <> old.unit_id then
        perform hold_sites_of(array[new.id]);
      end if;
      perform refresh_complaint_search(array[new.id]);
  end case;
  return null;
end $$;

create trigger search_new after insert on complaints referencing new table as added
  for each statement execute function search_new_complaints();

create trigger search_changed after update on complaints for each row
  when ((old.ticket_no, old.customer_id, old.unit_id, old.region_id, old.created_at, old.status = 'Closed')
    <> (new.ticket_no, new.customer_id, new.unit_id, new.region_id, new.created_at, new.status = 'Closed'))
  execute function search_changed_row();

create trigger search_changed after update on customers for each row
  when ((old.name_folded, old.phone_digits) <> (new.name_folded, new.phone_digits))
  execute function search_changed_row();

create trigger search_changed after update on units for each row
  when (old.serials_folded <> new.serials_folded)
  execute function search_changed_row();

insert into complaint_search select * from complaint_search_source;
