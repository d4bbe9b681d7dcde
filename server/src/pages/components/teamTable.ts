import { html, type SafeHtml } from '@remix-run/html-template';
import type { EntrantIdentity } from '@homestand/domain/brackets/bracket';
import type { ColorRole } from '@homestand/domain/theme/colors';
import { getEntrantPath, renderEntrantCrest, renderEntrantName } from './identity.ts';

interface TeamColumn {
  heading: string;
  name: string;
  isEmphasized: boolean;
}

interface TeamRow extends EntrantIdentity {
  rank?: number;
  zoneColor?: ColorRole;
  /** Marks the name with the asterisk of its footnote. */
  hasAdjustment?: boolean;
  /** One per column. */
  values: string[];
}

function renderRow({ rank, zoneColor, hasAdjustment, values, ...entrant }: TeamRow, columns: TeamColumn[]): SafeHtml {
  return html`<tr>
    <th scope="row" style="${zoneColor && `--zone:var(--${zoneColor})`}">
      <a class="row" href="${getEntrantPath(entrant)}"
        >${rank && html`<b class="rank">${rank}</b>`}${renderEntrantCrest(entrant, 28)}${renderEntrantName(entrant, hasAdjustment ? '*' : '')}</a
      >
    </th>
    ${values.map((value, index) => (columns[index]?.isEmphasized ? html`<td class="strong">${value}</td>` : html`<td>${value}</td>`))}
  </tr>`;
}

/** The teams stay in place while the columns scroll. */
export function renderTeamTable(label: string, columns: TeamColumn[], rows: TeamRow[]): SafeHtml {
  return html`<div class="panel table" tabindex="0">
    <table aria-label="${label}">
      <thead>
        <tr>
          <td></td>
          ${columns.map(({ heading, name }) => html`<th><abbr title="${name}">${heading}</abbr></th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map((row) => renderRow(row, columns))}
      </tbody>
    </table>
  </div>`;
}
