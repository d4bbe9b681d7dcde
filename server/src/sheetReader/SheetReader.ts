import type { Game } from '@homestand/domain/games/game';
import type { ParsedResult, SheetReading } from '@homestand/domain/sheets/sheet';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';

export interface StraightenedPage {
  /** JPEG. */
  image: Buffer;
  /** "croppedSheet" is a printed sheet whose score boxes are not all in the photo. */
  kind: 'printedSheet' | 'croppedSheet' | 'other';
}

export interface ScoreRequest {
  page: StraightenedPage;
  game: Game;
  settings: GameSettings;
}

export type ReadFailure =
  { failureCode: 'blank' | 'cropped' | 'no_table' | 'attachment_only' } | { failureCode: 'other_game'; gameId: string };

export interface ReadScore {
  parsedResult: ParsedResult;
  reading: SheetReading;
  /** The upright JPEG that the reading's regions refer to. */
  image: Buffer;
}

export interface SheetReader {
  /** `photo` must be an image that the server itself has encoded. */
  straightenPhoto(photo: Buffer): Promise<StraightenedPage>;
  readScore(request: ScoreRequest): Promise<ReadScore | ReadFailure>;
}

export type ReaderRequest = { method: 'straightenPhoto'; input: Buffer } | { method: 'readScore'; input: ScoreRequest };
