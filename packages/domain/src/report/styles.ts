import { html, type Html } from './html';

/** A4 in points. iOS takes the page from its print call, and other platforms from the styles. */
export const reportPage = { width: 595, height: 842, margin: 40 };

/** No colour carries meaning alone and nothing has a background, so a mono printer loses nothing. */
export function reportStyles(ticket: string): Html {
  return html`<style>
    @page {
      size: A4;
      margin: ${reportPage.margin}pt;
      @bottom-left {
        content: 'Service report ${ticket}';
        font: 7.5pt sans-serif;
        color: #4b4e58;
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font: 7.5pt sans-serif;
        color: #4b4e58;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      font:
        9.5pt/1.35 -apple-system,
        'Segoe UI',
        Roboto,
        'Noto Sans',
        sans-serif;
      color: #111216;
      background: white;
      padding-right: 1pt;
      overflow-wrap: anywhere;
    }
    @media screen {
      body {
        max-width: 210mm;
        margin: auto;
        padding: 14mm;
      }
    }
    header {
      display: flex;
      justify-content: space-between;
      gap: 24pt;
      padding-bottom: 8pt;
      border-bottom: 2pt solid #0a50d0;
    }
    header > :last-child {
      flex: none;
      text-align: right;
    }
    h1,
    .ticket {
      font-size: 17pt;
      font-weight: 700;
    }
    h2 {
      margin: 12pt 0 3pt;
      padding-bottom: 2pt;
      border-bottom: 0.75pt solid #7a7e8a;
      font-size: 10.5pt;
      break-after: avoid;
    }
    bdi {
      white-space: pre-wrap;
    }
    small {
      display: block;
      font-size: 8pt;
      color: #4b4e58;
    }
    code {
      font:
        9pt Menlo,
        Consolas,
        monospace;
    }
    .flag {
      color: #b3151b;
    }
    .pair {
      display: flex;
      gap: 20pt;
      break-inside: avoid;
    }
    .pair > * {
      flex: 1;
      min-width: 0;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 1.5pt 8pt 1.5pt 0;
      text-align: left;
      vertical-align: baseline;
    }
    th {
      font-size: 8.5pt;
      font-weight: 400;
      color: #4b4e58;
    }
    .facts th {
      width: 62pt;
    }
    .listing td {
      padding-block: 2.5pt;
      border-top: 0.5pt solid #d5d7de;
    }
    .photos {
      display: flex;
      gap: 2%;
      padding-top: 5pt;
      break-inside: avoid;
    }
    figure {
      width: 23.5%;
      font-size: 8pt;
    }
    .frame {
      display: flex;
      align-items: center;
      justify-content: center;
      width: 100%;
      height: 91pt;
      border: 0.5pt solid #d5d7de;
      object-fit: contain;
      text-align: center;
    }
    .across-5 figure {
      width: 18.4%;
      font-size: 7.5pt;
    }
    .across-5 .frame {
      height: 71pt;
    }
    .pair > .frame {
      flex: none;
      width: 140pt;
      height: 58pt;
      border: none;
    }
    footer {
      margin-top: 12pt;
      padding: 6pt 8pt;
      border: 0.75pt solid #7a7e8a;
      break-inside: avoid;
    }
  </style>`;
}
