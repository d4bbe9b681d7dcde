import type { Sponsor } from '../content/sponsor.ts';
import type { BoardScorer } from '../games/board.ts';
import type { League } from '../leagues/league.ts';
import type { CrestOwner } from '../teams/identity.ts';
import type { TeamSummary } from '../teams/team.ts';
import type { ColorRole } from '../theme/colors.ts';

// What a story image says. The app's three designs draw it without knowing the sport.

export const STORY_IMAGE_SIZE = { width: 1080, height: 1920 } as const;

export const STORY_DESIGNS = ['scoreboard', 'summary', 'minimal'] as const;
export type StoryDesign = (typeof STORY_DESIGNS)[number];

/** A team, or a player in the team's colour. */
export interface Identity extends Required<CrestOwner> {
  photoUrl: string | null;
  /** A player's team. */
  caption: string | null;
}

interface ImageFrame {
  /** Names the image among the others of its subject. */
  title: string;
  subtitle: string;
  league: League;
  sponsors: readonly Sponsor[];
}

export interface GameImageSide extends Identity {
  /** Empty before the start. */
  score: string;
  hasLost: boolean;
  scorers: BoardScorer[];
  /** One per entry of GameImage.lineScoreColumns. */
  lineScoreValues: string[];
}

export interface GameImage extends ImageFrame {
  type: 'game';
  /** In display order. */
  sides: [GameImageSide, GameImageSide];
  /** How the game was decided, its period in play or its start time. */
  note: string | null;
  lineScoreColumns: { label: string; isTotal: boolean }[];
  footnote: string;
}

export interface TableImageColumn {
  heading: string;
  /** One per row. */
  values: string[];
  /** The column that ranks the table. */
  isPrimary: boolean;
}

export interface TableImageRow extends Identity {
  rank: number;
  zoneColor?: ColorRole;
}

export interface TableImage extends ImageFrame {
  type: 'table';
  rows: TableImageRow[];
  columns: TableImageColumn[];
  /** The few columns that explain the order, with the primary one among them. */
  keyColumns: TableImageColumn[];
  /** False while the first rank is shared. */
  hasSoleLeader: boolean;
  footnote: string;
}

export type StoryImage = GameImage | TableImage;

export function buildIdentity(
  team: TeamSummary,
  player?: { id: string; name: string; photoUrl: string | null } | null,
): Identity {
  const { id, name } = player ?? team;
  return {
    id,
    name,
    color: team.color,
    logoUrl: team.logoUrl,
    photoUrl: player?.photoUrl ?? null,
    caption: player ? team.name : null,
  };
}
