import { html, type Content, type Html } from './html';

/** What someone typed: it keeps its line breaks, and its direction does not spill over. */
export function typed(text: string | null | undefined): Content {
  return text && html`<bdi>${text}</bdi>`;
}

/** Something that the reader must not miss. */
export function flag(words: string): Html {
  return html`<strong class="flag">${words}</strong>`;
}

export function aside(content: Content): Content {
  return content && html`<small>${content}</small>`;
}

export function section(title: string, content: Content): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** Labels beside their values. A fact with no value is left out. */
export function facts(values: Record<string, Content>): Html {
  const rows = Object.entries(values)
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** A titled table, or nothing when it has no rows. `columns` gives each heading's width in percent. */
export function listing(
  title: string,
  columns: Record<string, number>,
  rows: Content[][],
): Content {
  if (rows.length === 0) return null;
  const headings = Object.entries(columns).map(
    ([heading, width]) => html`<th scope="col" style="width: ${width}%">${heading}</th>`,
  );
  const lines = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return section(
    title,
    html`<table class="listing">
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${lines}
      </tbody>
    </table>`,
  );
}
