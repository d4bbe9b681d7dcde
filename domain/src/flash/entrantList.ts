import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import { parseTeamList } from '../teams/teamList.ts';
import type { FlashEntrant } from './flashTournament.ts';

/** Reads "Ana Ruiz, Atlas", "Ana Ruiz - Atlas" and "Ana Ruiz (Atlas)". */
function parseCompetitor(line: string): FlashEntrant {
  const [name = line, academyName] = line
    .split(/[,;()]|\s[-–]\s/)
    .map((part) => part.trim())
    .filter(Boolean);
  return { name, academyName };
}

/** Reads one team, or one competitor with an optional academy, per line. */
export function parseEntrantList(text: string, sport: Sport): { entrants: FlashEntrant[]; duplicateNames: string[] } {
  const { hasCompetitors } = getSportRules(sport);
  const { names, duplicateNames } = parseTeamList(
    hasCompetitors ? text.replaceAll('\t', ', ') : text,
    [],
    hasCompetitors,
  );
  return { entrants: names.map((name) => (hasCompetitors ? parseCompetitor(name) : { name })), duplicateNames };
}
