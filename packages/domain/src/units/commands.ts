import Joi from 'joi';
import { mayManage } from '../access/permissions';
import { update } from '../changes/change';
import { command } from '../commands/command';
import { day, id } from '../input/fields';
import { refuse } from '../refusals';
import { unitFields } from './fields';
import { serial } from './serial';
import { withSerial, type ProductUnit } from './unit';

type UnitEdits = Partial<Pick<ProductUnit, 'serialNo' | keyof typeof unitFields>>;

export const editUnit = command<{ unitId: string } & UnitEdits>({
  input: Joi.object({
    ...unitFields,
    unitId: id().required(),
    serialNo: serial,
    warrantyEnd: day('Warranty end'),
  }),
  needs: (input) => ({
    siteBySerial: input.serialNo,
    site: input.unitId,
    requestBySerial: input.serialNo,
    model: input.modelId,
  }),
  allow: ({ actor, site }) => site !== undefined && mayManage(actor, site.customer),
  decide(
    { site, siteBySerial, requestBySerial, model },
    { unitId: _idOrAlias, serialNo, ...edits },
  ) {
    if (!site) return refuse('not-permitted');
    const onAnotherUnit = siteBySerial && siteBySerial.unit.id !== site.unit.id;
    if (onAnotherUnit || requestBySerial) return refuse('serial-in-use', 'serialNo');
    if (edits.modelId && !model) return refuse('unknown-model', 'modelId');

    const { installDate = site.unit.installDate, warrantyEnd = site.unit.warrantyEnd } = edits;
    if (warrantyEnd < installDate) return refuse('warranty-before-install', 'warrantyEnd');

    const serials = serialNo ? withSerial(site.unit, serialNo) : {};
    const change = update('units', site.unit, { ...edits, ...serials });
    return [{ action: 'editUnit', changes: [change] }];
  },
});
