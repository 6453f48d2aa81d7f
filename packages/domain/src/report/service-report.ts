import { statusLabels, ticketLabel, type Complaint } from '../complaints/complaint';
import { aside, typed } from './blocks';
import { auditSeal, photosSection, signOffSection } from './evidence-sections';
import { html } from './html';
import { complaintSections, siteSections } from './job-sections';
import { when, type ReportSource } from './source';
import { reportStyles } from './styles';
import {
  findingsSection,
  partsSection,
  swapsSection,
  testsSection,
  visitsSection,
} from './work-sections';

const sections = [
  siteSections,
  complaintSections,
  visitsSection,
  findingsSection,
  testsSection,
  partsSection,
  swapsSection,
  signOffSection,
  photosSection,
];

/** Wherever the page is opened, it can run nothing and fetch nothing. */
const CONTENT_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export function reportTitle(complaint: Complaint): string {
  return `Service report ${ticketLabel(complaint)}`;
}

/** The service report as one self-contained HTML page, set for A4. */
export function serviceReport(source: ReportSource): string {
  const { complaint, organisation, madeAt } = source;
  const ticket = ticketLabel(complaint);
  const imprint = `Report made ${when(source, madeAt)}. All times are ${organisation.timeZone}.`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}" />
        <title>${reportTitle(complaint)}</title>
        ${reportStyles(ticket)}
      </head>
      <body>
        <header>
          <div>
            <h1>${typed(organisation.name)}</h1>
            <p>Service report</p>
          </div>
          <div>
            <p class="ticket">${ticket}</p>
            <p>${statusLabels[complaint.status]}</p>
          </div>
        </header>
        <main>${sections.map((draw) => draw(source))}</main>
        <footer>${auditSeal(source)}${aside(imprint)}</footer>
      </body>
    </html>`.markup;
}
