create domain serial_no as text check (value ~ '^[A-Z0-9-]{6,30}$');
create domain sha256_hex as text check (length(value) = 64 and value !~ '[^0-9a-f]');
create domain latitude as double precision check (value between -90 and 90);
create domain longitude as double precision check (value between -180 and 180);

create table customers (
  id uuid primary key,
  name text not null check (name <> ''),
  name_folded text not null,
  phone text not null,
  phone_digits text not null generated always as (regexp_replace(phone, '\D', '', 'g')) stored
    check (length(phone_digits) between 7 and 15),
  address text not null check (address <> ''),
  lat latitude,
  lng longitude,
  region_id uuid not null references regions,
  created_at timestamptz not null,
  version bigint not null default new_version(),
  check ((lat is null) = (lng is null))
);
create index customers_search on customers
  using gin (name_folded gin_trgm_ops, phone_digits gin_trgm_ops);
create trigger renew_version before update on customers
  for each row execute function renew_version();

-- Serials hold only A-Z, digits and hyphens, so this is all the folding that they need.
create function fold_serials(serials text[]) returns text
  language sql immutable
  return lower(replace(array_to_string(serials, ' '), '-', '') collate "C");

create table units (
  id uuid primary key,
  customer_id uuid not null references customers,
  model_id uuid not null references models,
  serial_no serial_no not null unique,
  former_serials text[] not null,
  serials_folded text not null
    generated always as (fold_serials(former_serials || serial_no::text)) stored,
  install_date date not null,
  warranty_end date not null check (warranty_end >= install_date),
  version bigint not null default new_version(),
  unique (customer_id, id)
);
create index units_search on units using gin (serials_folded gin_trgm_ops);
create trigger renew_version before update on units
  for each row execute function renew_version();

create sequence ticket_numbers start 100001;

-- Every command renews its complaint's row, so pages keep room for updates in place.
create table complaints (
  id uuid primary key,
  ticket_no text not null unique,
  customer_id uuid not null,
  unit_id uuid not null,
  region_id uuid not null references regions,
  category text not null check (category in ('not-working', 'low-output', 'damage', 'other')),
  description text not null check (length(description) between 10 and 2000),
  priority text not null check (priority in ('P1', 'P2', 'P3')),
  status text not null check (status in ('Open', 'InProgress', 'Resolved', 'Closed')),
  assignee_id uuid references users,
  former_assignee_ids uuid[] not null,
  next_action text,
  due_at timestamptz not null,
  sla_breached boolean not null,
  reopen_count integer not null check (reopen_count >= 0),
  created_by uuid not null references users,
  created_at timestamptz not null,
  received_at timestamptz not null,
  resolved_at timestamptz check ((resolved_at is null) = (status in ('Open', 'InProgress'))),
  resolve_received_at timestamptz,
  closed_at timestamptz check ((closed_at is null) = (status <> 'Closed')),
  snapshot jsonb check ((snapshot is null) = (status <> 'Closed')),
  audit_count integer not null,
  audit_hash text not null,
  version bigint not null default new_version(),
  foreign key (customer_id, unit_id) references units (customer_id, id)
) with (fillfactor = 85);
create trigger renew_version before update on complaints
  for each row execute function renew_version();

create index complaints_unit on complaints (unit_id);
create index complaints_customer on complaints (customer_id);

-- What a device holds, for each kind of scope: unclosed first, then the recently closed.
create index complaints_held on complaints (coalesce(closed_at, 'infinity'), created_at);
create index complaints_held_by_region
  on complaints (region_id, coalesce(closed_at, 'infinity'), created_at);
create index complaints_held_by_assignee
  on complaints (assignee_id, coalesce(closed_at, 'infinity'), created_at);
create index complaints_held_by_creator
  on complaints (created_by, coalesce(closed_at, 'infinity'), created_at);

-- `position` orders each kind of record as the server received it, whatever the phones' clocks said.
create table visits (
  id uuid primary key,
  position bigint generated always as identity,
  complaint_id uuid not null references complaints,
  technician_id uuid not null references users,
  planned_at timestamptz not null,
  check_in_at timestamptz,
  check_in_lat latitude,
  check_in_lng longitude,
  check_out_at timestamptz,
  outcome text,
  reminded boolean not null,
  cancel_reason text,
  received_at timestamptz not null,
  check ((check_in_lat is null) = (check_in_lng is null)),
  check (check_out_at is null or (check_in_at is not null and check_out_at >= check_in_at)),
  check (cancel_reason is null or check_in_at is null)
);
create index visits_complaint on visits (complaint_id);

create table work_logs (
  id uuid primary key,
  position bigint generated always as identity,
  complaint_id uuid not null references complaints,
  author_id uuid not null references users,
  type text not null check (type in ('note', 'diagnosis', 'test', 'resolution')),
  text text not null check (type = 'test' or text <> ''),
  test_name text,
  value double precision,
  unit text,
  pass boolean,
  reopen_count integer not null,
  created_at timestamptz not null,
  received_at timestamptz not null,
  check ((type = 'test') = (test_name is not null and pass is not null))
);
create index work_logs_complaint on work_logs (complaint_id);

create table evidence (
  id uuid primary key,
  position bigint generated always as identity,
  complaint_id uuid not null references complaints,
  uploader_id uuid not null references users,
  kind text not null check (kind in ('photo', 'video')),
  tag text not null check (tag in ('defect', 'repair', 'replacement', 'site')),
  source text not null check (source in ('camera', 'gallery')),
  media_type text not null,
  object_key text not null,
  sha256 sha256_hex not null,
  size_bytes integer not null check (size_bytes > 0),
  duration_seconds double precision,
  lat latitude,
  lng longitude,
  upload_state text not null check (upload_state in ('queued', 'uploading', 'done', 'failed')),
  captured_at timestamptz not null,
  received_at timestamptz not null
);
create index evidence_complaint on evidence (complaint_id);

create table part_requests (
  id uuid primary key,
  position bigint generated always as identity,
  complaint_id uuid not null references complaints,
  part_id uuid not null references parts,
  qty integer not null check (qty between 1 and 99),
  reason text not null,
  status text not null
    check (status in ('requested', 'approved', 'rejected', 'installed', 'cancelled')),
  assigned_serial serial_no,
  requested_by uuid not null references users,
  decided_by uuid references users,
  note text,
  created_at timestamptz not null,
  received_at timestamptz not null
);
create index part_requests_complaint on part_requests (complaint_id);
create unique index part_requests_serial_key on part_requests (assigned_serial)
  where status = 'approved';

create table replacements (
  id uuid primary key,
  position bigint generated always as identity,
  complaint_id uuid not null references complaints,
  old_serial serial_no not null,
  new_serial serial_no not null check (new_serial <> old_serial),
  evidence_ids uuid[] not null check (cardinality(evidence_ids) > 0),
  under_warranty boolean not null,
  warranty_end date not null,
  void_reason text,
  created_by uuid not null references users,
  created_at timestamptz not null,
  received_at timestamptz not null
);
create index replacements_complaint on replacements (complaint_id);

create table sign_offs (
  id uuid primary key,
  position bigint generated always as identity,
  complaint_id uuid not null references complaints,
  customer_name text not null check (customer_name <> ''),
  signature_key text not null,
  sha256 sha256_hex not null,
  summary text not null,
  remark text,
  unsigned_reason text,
  collected_by uuid not null references users,
  reopen_count integer not null,
  signed_at timestamptz not null,
  received_at timestamptz not null
);
create index sign_offs_complaint on sign_offs (complaint_id);
