import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';

export interface ImportField {
  /** Shown in the mapping step and written as the header of an export. */
  label: string;
  /** Other recognised headers, best first. Case, accents, spaces and punctuation do not count. */
  aliases: readonly string[];
  isRequired?: boolean;
  /** Hidden in the mapping step until the user asks for more. */
  isRare?: boolean;
}

function defineField(
  label: string,
  aliases: string,
  flags: Pick<ImportField, 'isRequired' | 'isRare'> = {},
): ImportField {
  return { label, aliases: aliases.split(', '), ...flags };
}

const divisionField = defineField('Division', 'div, group, conference, pool, zona, grupo, category, categoria');

export const GAME_FIELDS = {
  date: defineField(
    'Date',
    'match date, game date, date time, date and time, start date, start at, fecha, fecha y hora, fecha del partido, day, dia',
    { isRequired: true },
  ),
  time: defineField(
    'Time',
    'start time, kick off, kick off time, ko, ko time, tip off, game time, match time, start, hora, horario, hora de inicio',
  ),
  homeTeam: defineField(
    'Home team',
    'home, team 1, team a, home side, local, equipo local, equipo 1, equipo a, casa, home academy, academy 1, academia 1',
    {
      isRequired: true,
    },
  ),
  awayTeam: defineField(
    'Away team',
    'away, team 2, team b, away side, visitor, visitors, visiting team, guest, visitante, equipo visitante, visita, equipo 2, equipo b, fuera, away academy, academy 2, academia 2',
    { isRequired: true },
  ),
  homePlayer: defineField(
    'Home competitor',
    'home fighter, fighter 1, competitor 1, red corner, luchador 1, peleador 1, competidor 1',
  ),
  awayPlayer: defineField(
    'Away competitor',
    'away fighter, fighter 2, competitor 2, blue corner, luchador 2, peleador 2, competidor 2',
  ),
  homeScore: defineField(
    'Home score',
    'fthg, hg, home goals, home points, home pts, home runs, home sets, home team score, score home, score 1, goles local, puntos local, carreras local, sets local, marcador local, resultado local, gl',
  ),
  awayScore: defineField(
    'Away score',
    'ftag, ag, away goals, away points, away pts, away runs, away sets, away team score, visitor score, score away, score 2, goles visitante, goles visita, puntos visitante, carreras visitante, sets visitante, marcador visitante, resultado visitante, gv',
  ),
  score: defineField('Score', 'ft, final score, full time, result, resultado, resultado final, marcador'),
  venue: defineField(
    'Venue',
    'location, ground, stadium, field, court, pitch, arena, sede, cancha, campo, estadio, lugar, pista, pabellon',
  ),
  division: divisionField,
  matchday: defineField(
    'Matchday',
    'round, round number, week, wk, game week, match week, jornada, ronda, semana, fecha',
  ),
  status: defineField('Status', 'estado', { isRare: true }),
  periodScores: defineField('Period scores', 'set scores, line score, parciales', { isRare: true }),
  shootoutScore: defineField('Shootout', 'penalties, pens, penales, penaltis', { isRare: true }),
  tiebreakWinner: defineField('Tiebreak winner', 'roll off winner, ganador del desempate', { isRare: true }),
  forfeitedBy: defineField('Forfeited by', 'forfeit, incomparecencia', { isRare: true }),
  winner: defineField('Winner', 'ganador', { isRare: true }),
  method: defineField('Method', 'metodo', { isRare: true }),
  isKnockout: defineField('Knockout', 'playoff, eliminatoria', { isRare: true }),
  awayDivision: defineField('Away division', 'division visitante', { isRare: true }),
  id: defineField('Game ID', 'id', { isRare: true }),
};
export type GameField = keyof typeof GAME_FIELDS;

export const ROSTER_FIELDS = {
  name: defineField(
    'Name',
    'full name, player, player name, fighter, competitor, athlete, bowler, nombre completo, nombre y apellido, nombre y apellidos, nombres y apellidos, apellido y nombre, apellidos y nombre, apellidos y nombres, nombre del jugador, jugador, jugadora, luchador, peleador, competidor, atleta, player first name, first name, first, given name, forename, nombre, nombres',
    { isRequired: true },
  ),
  lastName: defineField(
    'Last name',
    'player last name, last, surname, family name, apellido, apellidos, primer apellido, 1er apellido, apellido 1, apellido paterno',
  ),
  secondLastName: defineField('Second last name', 'segundo apellido, 2o apellido, apellido 2, apellido materno', {
    isRare: true,
  }),
  number: defineField(
    'Number',
    'shirt number, shirt no, shirt, jersey number, jersey #, jersey, squad number, dorsal, camiseta, numero, no, num, nro, n, #',
  ),
  team: defineField('Team', 'team name, academy, equipo, academia, club, gym, gimnasio'),
  division: divisionField,
};
export type RosterField = keyof typeof ROSTER_FIELDS;

export type ImportFields<Field extends string = string> = Partial<Record<Field, ImportField>>;

const BOUT_FIELDS = ['homePlayer', 'awayPlayer', 'winner', 'method'];

/** Where the score decides, a "Winner" column only repeats it and is not read. */
export function getGameFields(sport: Sport): ImportFields<GameField> {
  const { hasCompetitors } = getSportRules(sport);
  return Object.fromEntries(
    Object.entries(GAME_FIELDS).filter(([field]) => hasCompetitors || !BOUT_FIELDS.includes(field)),
  );
}

export function listFields<Field extends string>(fields: ImportFields<Field>): (ImportField & { field: Field })[] {
  return (Object.entries(fields) as [Field, ImportField][]).map(([field, definition]) => ({ ...definition, field }));
}
