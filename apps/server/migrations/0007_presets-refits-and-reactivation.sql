create table test_presets (
  id uuid primary key,
  name text not null check (name <> ''),
  unit text,
  min double precision,
  max double precision check (max >= min),
  tolerance_percent double precision check (tolerance_percent between 0 and 100),
  archived boolean not null
);
create unique index test_presets_name_key on test_presets (lower(name));

call page_catalogue('test_presets', 'testPresets', 'id', 0);

-- Starting points for an admin to edit. They are taken from no standard.
insert into test_presets (id, name, unit, min, tolerance_percent, archived)
select gen_random_uuid(), name, unit, min, tolerance_percent, false
from (values
  ('Polarity', 'V', null, null),
  ('String Voc', 'V', null, 5),
  ('String Isc', 'A', null, 5),
  ('Insulation resistance', 'MΩ', 1, null),
  ('Earth continuity', 'Ω', null, null),
  ('AC voltage', 'V', null, null),
  ('Battery voltage', 'V', null, null)
) preset (name, unit, min, tolerance_percent);

-- A copy of the limit that a reading was judged by, so editing a preset rewrites no result.
alter table work_logs add column test_limit jsonb;

-- The unit's former serials before the swap, which a void puts back.
alter table replacements add column former_serials text[] not null default '{}';

create function end_sessions() returns trigger language plpgsql as $$
begin
  delete from sessions where user_id = new.id;
  return null;
end $$;

-- A deactivated user's sessions stay, so that each device is told why it is refused.
-- They end on reactivation, or a lost phone would come back to life with the account.
create trigger end_old_sessions after update of active on users
  for each row when (new.active and not old.active) execute function end_sessions();
