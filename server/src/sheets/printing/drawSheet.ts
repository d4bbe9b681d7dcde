import { encode as encodeQrCode } from 'uqr';
import { getItemAt } from '@homestand/domain/common/collections';
import { joinDetails } from '@homestand/domain/common/text';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import { getMatchdayName } from '@homestand/domain/games/matchdays';
import { createSheetCode, formatSheetCode, type SheetCode } from '@homestand/domain/sheets/sheetCode';
import type { SheetFormat } from '@homestand/domain/sheets/SheetFormat';
import {
  getCellRegion,
  GRID_REGION,
  listSheetColumns,
  MARKER_REGIONS,
  QR_REGION,
  splitIntoBoxes,
} from '@homestand/domain/sheets/sheetLayout';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Player } from '@homestand/domain/teams/team';
import type { SheetDocument } from './SheetDocument.ts';

/** Markers 0 to 5 of OpenCV's DICT_4X4_50, without their border. 1 is black. */
const MARKER_PATTERNS = [
  '0100 1010 1100 1101',
  '1111 0000 0110 0101',
  '1100 1100 1101 0010',
  '0110 0110 1011 1001',
  '1010 1011 0110 0001',
  '1000 0110 0011 0010',
];
/** Light, so that the reader does not take a box for handwriting. */
const BOX_COLOR = '#b4b4b4';
const NOTE_STYLE = { weight: 'regular', color: '#444' } as const;
/** The span between the left and right markers. */
const CONTENT = { x: 30, width: 236 };
const ROSTER = { y: 140, width: 113, height: 46, minRowCount: 9, maxColumnCount: 3 };

export interface SheetContent {
  leagueName: string;
  game: Game;
  settings: GameSettings;
  format: SheetFormat;
  /** Includes at least the two teams' players. */
  players: Player[];
}

function drawMarkers(document: SheetDocument): void {
  for (const [markerId, pattern] of MARKER_PATTERNS.entries()) {
    const modules = `1111 ${pattern} 1111`.split(' ').map((row) => [...`1${row}1`].map((bit) => bit === '1'));
    document.drawModules(modules, getItemAt(MARKER_REGIONS, markerId));
  }
}

function drawHeading(document: SheetDocument, { leagueName, game }: SheetContent): void {
  const style = { x: CONTENT.x, maxWidth: QR_REGION.x - CONTENT.x - 8 };
  const start = game.startAt && getVenueTime(game.startAt, game.utcOffsetMinutes).format('ddd D MMM YYYY, HH:mm');
  document.drawText(`${getSportRules(game.sport).name} score sheet`.toUpperCase(), {
    ...style,
    ...NOTE_STYLE,
    y: 11.5,
    size: 3.6,
  });
  document.drawText(leagueName, { ...style, y: 19.5, size: 8 });
  document.drawText(joinDetails([getMatchdayName(game), start, game.venue?.name]), {
    ...style,
    weight: 'regular',
    y: 29,
    size: 4.6,
  });
}

function drawGrid(document: SheetDocument, { game, settings, format }: SheetContent, code: SheetCode): void {
  const { results, sideOrder } = getSportRules(game.sport);
  const columns = listSheetColumns(format, code);
  for (const [index, { kind, x, width }] of columns.entries()) {
    const label = { period: results.getPeriodName(index, settings), final: format.finalLabel, shootout: 'Penalties' }[
      kind
    ];
    const style = { x: x + width / 2, y: GRID_REGION.y - 4.5, maxWidth: width, anchor: 'middle' } as const;
    if (kind === 'final') document.drawText(label.toUpperCase(), { ...style, size: 5 });
    else document.drawText(label, { ...style, size: 4, weight: 'regular' });
  }
  for (const [teamIndex, side] of sideOrder.entries()) {
    for (const rowKind of ['score', 'correction'] as const) {
      const { y, height } = getCellRegion(GRID_REGION, teamIndex, rowKind);
      const style = { x: 12, y: y + height / 2, maxWidth: GRID_REGION.x - 15 };
      if (rowKind === 'score') document.drawText(game[`${side}Team`].name, { ...style, size: 5, maxLineCount: 3 });
      else document.drawText('Corrections', { ...style, ...NOTE_STYLE, size: 3.6 });
      const boxes = columns.flatMap((column) =>
        splitIntoBoxes(getCellRegion(column, teamIndex, rowKind), column.digitCount),
      );
      for (const box of boxes) document.drawBox(box, BOX_COLOR);
    }
  }
  const instructions = [
    'Write one digit in each box.',
    settings.handicapPercent > 0 && 'Include the handicap.',
    'To fix a number, cross it out and write all of it again in the row below.',
    'Then photograph the whole sheet in Homestand.',
  ];
  document.drawText(instructions.filter(Boolean).join(' '), {
    ...NOTE_STYLE,
    x: GRID_REGION.x,
    y: 124,
    size: 3.4,
    maxWidth: 217,
  });
}

/** Leaves at least one empty line for a late addition. */
function drawRoster(document: SheetDocument, teamName: string, players: Player[], x: number): void {
  document.drawText(teamName, { x, y: ROSTER.y - 3.5, size: 4.2, maxWidth: ROSTER.width });
  document.drawRule(x, ROSTER.y, ROSTER.width, '#000');
  const columnCount = players.length < ROSTER.minRowCount * 2 ? 2 : ROSTER.maxColumnCount;
  const rowCount = Math.max(ROSTER.minRowCount, Math.ceil((players.length + 1) / columnCount));
  const [columnPitch, rowHeight] = [(ROSTER.width + 3) / columnCount, ROSTER.height / rowCount];
  for (let index = 0; index < columnCount * rowCount; index++) {
    const left = x + Math.floor(index / rowCount) * columnPitch;
    const bottom = ROSTER.y + ((index % rowCount) + 1) * rowHeight;
    document.drawRule(left, bottom, columnPitch - 3, BOX_COLOR);
    const { number, name = '' } = players[index] ?? {};
    const style = { y: bottom - rowHeight / 2, size: rowHeight * 0.62 };
    document.drawText(String(number ?? ''), { ...style, x: left + 5, maxWidth: 5, anchor: 'end' });
    document.drawText(name, { ...style, x: left + 7, maxWidth: columnPitch - 10, weight: 'regular' });
  }
}

export function drawSheet(document: SheetDocument, content: SheetContent): void {
  const { game, settings, format, players } = content;
  const code = createSheetCode(game, settings, format);
  const teams = getSportRules(game.sport).sideOrder.map((side) => game[`${side}Team`]);
  document.addPage();
  drawMarkers(document);
  document.drawModules(encodeQrCode(formatSheetCode(code), { ecc: 'Q', border: 0 }).data, QR_REGION);
  drawHeading(document, content);
  drawGrid(document, content, code);
  for (const [teamIndex, team] of teams.entries()) {
    const teamPlayers = players.filter(({ teamId }) => teamId === team.id);
    drawRoster(document, team.name, teamPlayers, CONTENT.x + teamIndex * (CONTENT.width - ROSTER.width));
  }
  for (const [index, label] of [...teams.map(({ name }) => `Captain, ${name}`), 'Official'].entries()) {
    const x = CONTENT.x + index * 82;
    document.drawRule(x, 196, 72, '#000');
    document.drawText(label, { ...NOTE_STYLE, x, y: 199, size: 3, maxWidth: 72 });
  }
}
