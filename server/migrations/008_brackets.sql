-- Up Migration
CREATE TABLE brackets (
  id uuid PRIMARY KEY,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  division_id uuid REFERENCES divisions ON DELETE CASCADE,
  name text NOT NULL,
  -- Fixes the shape before the qualifiers are known and after an entrant is deleted.
  entrant_count integer NOT NULL CHECK (entrant_count >= 2),
  rounds jsonb NOT NULL,
  third_place_name text,
  game_minutes integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON brackets (league_id);
CREATE INDEX ON brackets (season_id);
CREATE INDEX ON brackets (division_id);

CREATE TABLE bracket_entrants (
  bracket_id uuid NOT NULL REFERENCES brackets ON DELETE CASCADE,
  seed integer NOT NULL,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  player_id uuid REFERENCES players ON DELETE CASCADE,
  PRIMARY KEY (bracket_id, seed)
);
CREATE INDEX ON bracket_entrants (team_id);
CREATE INDEX ON bracket_entrants (player_id);

-- What staff gave to a game that a correction removed. The next game in the same position gets it.
CREATE TABLE removed_bracket_games (
  bracket_id uuid NOT NULL REFERENCES brackets ON DELETE CASCADE,
  bracket_slot integer NOT NULL,
  series_game_number integer NOT NULL,
  -- startAt and venueId: the game's own, and those that its round planned at the time.
  schedule jsonb NOT NULL,
  planned_schedule jsonb NOT NULL,
  -- Rows of the videos table.
  videos jsonb NOT NULL,
  PRIMARY KEY (bracket_id, bracket_slot, series_game_number)
);
