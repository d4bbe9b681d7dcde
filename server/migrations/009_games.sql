-- Up Migration
CREATE TABLE games (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  division_id uuid REFERENCES divisions ON DELETE SET NULL,
  away_division_id uuid REFERENCES divisions ON DELETE SET NULL,
  -- No cascade from teams: deleting a game must also write deleted_games.
  home_team_id uuid NOT NULL REFERENCES teams DEFERRABLE INITIALLY DEFERRED,
  away_team_id uuid NOT NULL REFERENCES teams DEFERRABLE INITIALLY DEFERRED,
  -- Set in a bout between competitors.
  home_player_id uuid REFERENCES players ON DELETE SET NULL,
  away_player_id uuid REFERENCES players ON DELETE SET NULL,
  venue_id uuid REFERENCES venues ON DELETE SET NULL,
  start_at timestamptz(3),
  -- The league's offset at start_at. Stored because reads are frequent and zone lookups are slow.
  utc_offset_minutes integer NOT NULL,
  matchday integer,
  -- Counts schedule changes; calendar feeds send it as SEQUENCE.
  schedule_revision integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'final', 'postponed', 'cancelled')),
  -- Not integers: a bowling tie splits a point.
  home_score real NOT NULL DEFAULT 0,
  away_score real NOT NULL DEFAULT 0,
  period_scores jsonb NOT NULL DEFAULT '[]',
  shootout_score jsonb,
  forfeited_by text CHECK (forfeited_by IN ('home', 'away', 'both')),
  result_details jsonb NOT NULL DEFAULT '{}',
  outcome text CHECK (outcome IN ('home', 'away', 'draw', 'doubleLoss', 'noContest')),
  live_status jsonb,
  is_knockout boolean NOT NULL DEFAULT false,
  round_name text,
  bracket_id uuid REFERENCES brackets ON DELETE SET NULL,
  bracket_slot integer,
  series_game_number integer,
  video_ids jsonb NOT NULL DEFAULT '[]',
  sheet_status text NOT NULL DEFAULT 'none',
  updated_at timestamptz(3) NOT NULL,
  CHECK ((status = 'final') = (outcome IS NOT NULL))
);
CREATE INDEX ON games (season_id, coalesce(start_at, 'infinity'), id);
CREATE INDEX ON games (league_id, updated_at);
CREATE INDEX ON games (home_team_id, start_at);
CREATE INDEX ON games (away_team_id, start_at);
CREATE INDEX ON games (home_player_id) WHERE home_player_id IS NOT NULL;
CREATE INDEX ON games (away_player_id) WHERE away_player_id IS NOT NULL;
CREATE INDEX ON games (division_id);
CREATE INDEX ON games (away_division_id);
CREATE INDEX ON games (venue_id);
CREATE UNIQUE INDEX ON games (bracket_id, bracket_slot, series_game_number) WHERE bracket_id IS NOT NULL;
CREATE INDEX ON games (league_id) WHERE sheet_status = 'scoring';

CREATE TABLE deleted_games (
  game_id uuid PRIMARY KEY,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  deleted_at timestamptz(3) NOT NULL
);
CREATE INDEX ON deleted_games (league_id, deleted_at);

CREATE TABLE stat_lines (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  sort_index integer NOT NULL,
  stats jsonb NOT NULL,
  PRIMARY KEY (game_id, player_id)
);
CREATE INDEX ON stat_lines (player_id);
CREATE INDEX ON stat_lines (team_id);
