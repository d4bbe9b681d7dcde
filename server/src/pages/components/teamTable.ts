import { html, type SafeHtml } from '@remix-run/html-template';
import { getTeamPath } from '@homestand/domain/links/paths';
import type { TeamSummary } from '@homestand/domain/teams/team';
import type { ColorRole } from '@homestand/domain/theme/colors';
import { renderCrest } from './identity.ts';

interface TeamColumn {
  heading: string;
  name: string;
  isEmphasized: boolean;
}

interface TeamRow {
  team: TeamSummary;
  rank?: number;
  zoneColor?: ColorRole;
  /** One per column. */
  values: string[];
}

function renderRow({ team, rank, zoneColor, values }: TeamRow, columns: TeamColumn[]): SafeHtml {
  return html`<tr>
    <th scope="row" style="${zoneColor && `--zone:var(--${zoneColor})`}">
      <a class="row" href="${getTeamPath(team.id)}"
        >${rank && html`<b class="rank">${rank}</b>`}${renderCrest(team, 28)}<span class="fill">${team.name}</span></a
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
