import { standingsApi } from '@homestand/domain/api/standings';

/** The first table that `query` selects in a league from createTestLeague. */
export async function fetchTable({ staff, params }, query) {
  return (await staff.call(standingsApi.getStandings, { params, query })).divisions[0];
}

/** "Alpha 3, Bravo 0" in rank order. */
export function formatPoints({ rows }) {
  return rows.map(({ teamName, points }) => `${teamName} ${points}`).join(', ');
}
