import { SIDES } from '../common/sides.ts';
import { capitalizeText } from '../common/text.ts';
import { hasScore, type Game } from '../games/game.ts';
import { formatSideScore, getResultNote } from '../games/gameLabels.ts';
import { getSportRules } from '../sports/registry.ts';
import { getEntrantId, getEntrantName, type SeededEntrant } from './bracket.ts';
import { countWins, isEntrant, listStoredGames, type Participant, type Series } from './computeSeries.ts';

export function getParticipantName(participant: Participant): string {
  if (isEntrant(participant)) return getEntrantName(participant);
  return participant === 'bye' ? 'Bye' : 'To be decided';
}

/** Games won in a series, or the score of a single game. Null before play. */
export function getSeriesScore(series: Series, entrant: SeededEntrant): string | null {
  if (series.bestOf > 1) return listStoredGames(series).some(hasScore) ? String(countWins(series, entrant)) : null;
  const entry = series.seriesGames.at(-1);
  const side = SIDES.find((candidate) => entry?.[candidate] === entrant);
  return (entry?.game && side && formatSideScore(entry.game, side)) || null;
}

/** As getResultNote, with a shootout in the order of the series' lines. */
export function getSeriesResultNote({ participants: [upper] }: Series, game: Game): string | null {
  const { shootoutScore } = game;
  const isReversed = shootoutScore && isEntrant(upper) && upper.id === getEntrantId(game, 'away');
  return getResultNote(isReversed ? { ...game, shootoutScore: [shootoutScore[1], shootoutScore[0]] } : game);
}

/** The game in play, else the next one, else the last. */
export function findCurrentGame(series: Series): Game | undefined {
  const games = listStoredGames(series);
  return games.find(({ status }) => status === 'live') ?? games.find(({ outcome }) => !outcome) ?? games.at(-1);
}

/** "Game 2", "Match 2" or "Bout 2". */
export function formatSeriesGameName({ sport, seriesGameNumber }: Game): string {
  return `${capitalizeText(getSportRules(sport).terms.game)} ${seriesGameNumber}`;
}

/** "Best of 3", "Rovers lead 1–0", "Series level 1–1" or "Rovers won 2–1". Null for a single game. */
export function formatSeriesStatus(series: Series): string | null {
  if (series.bestOf === 1) return null;
  const [leader, trailer] = series.participants
    .filter(isEntrant)
    .map((entrant) => ({ name: getEntrantName(entrant), wins: countWins(series, entrant) }))
    .sort((first, second) => second.wins - first.wins);
  if (!leader?.wins || !trailer) return `Best of ${series.bestOf}`;
  const score = `${leader.wins}–${trailer.wins}`;
  if (leader.wins === trailer.wins) return `Series level ${score}`;
  return `${leader.name} ${isEntrant(series.winner) ? 'won' : 'lead'} ${score}`;
}

/** "Semi-finals: Rovers (seed 1) 2, winner, United (seed 4) 0". */
export function describeSeries(series: Series): string {
  const lines = series.participants.map((participant) => {
    const name = getParticipantName(participant);
    if (!isEntrant(participant)) return name;
    const score = getSeriesScore(series, participant);
    const result = score === null ? '' : ` ${score}${series.winner === participant ? ', winner' : ''}`;
    return `${name} (seed ${participant.seed})${result}`;
  });
  return `${series.roundName}: ${lines.join(', ')}`;
}
