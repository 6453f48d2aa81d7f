import { columnsOf } from '@fsc/domain/transfers/columns';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import { mapValues } from 'es-toolkit';
import sql from 'sql-template-tag';
import { servedBy } from '../access/scope-sql';
import { unitsWithCustomers } from '../sites/site-sql';
import { onePage, type Exporter } from './exporter';

const pages: Record<ImportKind, Exporter['page']> = {
  models: ({ after = '' }) => sql`
    select name as cursor, name, warranty_months as "warrantyMonths", manufacturer
    from models where name > ${after} order by name ${onePage}`,

  parts: ({ after = '' }) => sql`
    select code as cursor, code, name from parts where code > ${after} order by code ${onePage}`,

  users: ({ after = '' }) => sql`
    select u.external_id as cursor, u.external_id as username, u.name, u.role, r.name as region
    from users u left join regions r on r.id = u.region_id
    where u.external_id > ${after} order by u.external_id ${onePage}`,

  units: ({ reader, after = '' }) => sql`
    select u.serial_no as cursor, u.serial_no as "serialNo", m.name as model,
      u.install_date as "installDate", u.warranty_end as "warrantyEnd",
      cu.name as "customerName", cu.phone, cu.address, r.name as region, cu.lat, cu.lng
    from ${unitsWithCustomers}
    join models m on m.id = u.model_id
    join regions r on r.id = cu.region_id
    where u.serial_no > ${after} and ${servedBy(reader)}
    order by u.serial_no ${onePage}`,
};

/** These have the columns of their imports, so that an export can be edited and imported again. */
export const importableExporters: Record<ImportKind, Exporter> = mapValues(pages, (page, kind) => ({
  headings: columnsOf[kind].map(({ name }) => name),
  page,
}));
