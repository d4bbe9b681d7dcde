-- Up Migration
CREATE TABLE sanctions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  -- The game whose stat line caused the sanction. NULL when staff added it.
  game_id uuid REFERENCES games ON DELETE CASCADE,
  reason text NOT NULL,
  game_count integer NOT NULL DEFAULT 1,
  is_lifted boolean NOT NULL DEFAULT false,
  -- Games that start later serve the sanction. The start_at of game_id takes precedence.
  effective_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (game_id, player_id)
);
CREATE INDEX ON sanctions (team_id);
CREATE INDEX ON sanctions (player_id);
