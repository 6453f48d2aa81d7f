import { deviceTimeWords, slaByDeviceTime } from '../audit/device-time';
import { categoryLabels } from '../complaints/complaint';
import { siteOf } from '../complaints/document';
import { isBreached } from '../sla/breach';
import { formatDay } from '../time/spelling';
import { isUnderWarranty } from '../units/warranty';
import { aside, facts, flag, section, typed } from './blocks';
import { html, type Content, type Html } from './html';
import { when, type ReportSource } from './source';

export function siteSections({ complaint, models, organisation }: ReportSource): Html {
  const { customer, unit } = siteOf(complaint);
  const model = models.get(unit.modelId);
  const wasCovered = isUnderWarranty(unit, complaint.createdAt, organisation.timeZone);

  const customerFacts = facts({
    Name: typed(customer.name),
    Phone: typed(customer.phone),
    Address: typed(customer.address),
  });
  const unitFacts = facts({
    Model: typed(model?.name),
    Maker: typed(model?.manufacturer),
    Serial: unit.serialNo,
    Installed: formatDay(unit.installDate),
    Warranty: [
      `Until ${formatDay(unit.warrantyEnd)}`,
      aside(`${wasCovered ? 'In' : 'Out of'} warranty when the fault was reported`),
    ],
  });
  return html`<div class="pair">
    ${section('Customer', customerFacts)}${section('Unit', unitFacts)}
  </div>`;
}

function deadlineVerdict(source: ReportSource): Content {
  const { complaint, madeAt } = source;
  if (isBreached(complaint, madeAt)) return [' · ', flag('SLA breached')];
  const times = slaByDeviceTime(complaint);
  const proviso = times && deviceTimeWords(times, (instant) => when(source, instant));
  return complaint.resolvedAt && [' · SLA met', aside(proviso)];
}

export function complaintSections(source: ReportSource): Html {
  const { category, priority, description, createdAt, dueAt, resolvedAt, closedAt } =
    source.complaint;
  const problem = facts({
    Category: `${categoryLabels[category]} · priority ${priority}`,
    Fault: typed(description),
  });
  const dates = facts({
    Reported: when(source, createdAt),
    Due: [when(source, dueAt), deadlineVerdict(source)],
    Resolved: resolvedAt && when(source, resolvedAt),
    Closed: closedAt && when(source, closedAt),
  });
  return html`<div class="pair">${section('Complaint', problem)}${section('Dates', dates)}</div>`;
}
