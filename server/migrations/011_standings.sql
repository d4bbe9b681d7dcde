-- Up Migration
CREATE TABLE points_adjustments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  -- Not an integer: bowling has half points.
  points real NOT NULL,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON points_adjustments (season_id);
CREATE INDEX ON points_adjustments (team_id);

CREATE TABLE tie_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  division_id uuid NOT NULL REFERENCES divisions ON DELETE CASCADE,
  team_ids uuid[] NOT NULL,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON tie_decisions (division_id);

-- Games that a withdrawal forfeited or cancelled, with the state that reinstating the team restores.
CREATE TABLE withdrawn_games (
  game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
  original_state jsonb NOT NULL,
  effect text NOT NULL CHECK (effect IN ('cancelled', 'home', 'away', 'both'))
);
