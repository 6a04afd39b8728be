import { html, type Html } from '@evenkeel/domain/html';

export const EMPTY_CELL = '–';

/** A titled table, or `emptyText` under the title when there are no rows. */
export function renderTable(
  title: string,
  headings: string[],
  rows: (string | number)[][],
  emptyText?: string,
): Html {
  if (rows.length === 0) {
    return html`${
      emptyText &&
      html`<h2>${title}</h2>
        <p class="muted">${emptyText}</p>`
    }`;
  }
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>`;
}
