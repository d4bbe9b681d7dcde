-- Up Migration
CREATE TABLE pickup_groups (
  league_id uuid PRIMARY KEY REFERENCES leagues ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  currency text NOT NULL,
  -- Every game is between these two teams. They have no roster: see lineups.
  home_team_id uuid NOT NULL UNIQUE REFERENCES teams ON DELETE CASCADE,
  away_team_id uuid NOT NULL UNIQUE REFERENCES teams ON DELETE CASCADE
);

CREATE TABLE pickup_players (
  player_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  -- NULL for a guest. Kept after leaving, so that a member who rejoins has the same record.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  is_active boolean NOT NULL DEFAULT true,
  joined_at timestamptz(3) NOT NULL,
  UNIQUE (league_id, user_id)
);
CREATE INDEX ON pickup_players (user_id);

CREATE TABLE pickup_games (
  game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
  -- Shared by the dates of one weekly repeat.
  series_id uuid NOT NULL,
  capacity integer,
  -- See requestAttendanceJob.
  requests_attendance boolean NOT NULL DEFAULT false,
  requested_at timestamptz(3)
);
CREATE INDEX ON pickup_games (series_id);
CREATE INDEX ON pickup_games (game_id) WHERE requests_attendance AND requested_at IS NULL;

CREATE TABLE rsvps (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('in', 'waiting', 'out')),
  -- The league's updated_at, so no two answers share a value.
  answered_at timestamptz(3) NOT NULL,
  PRIMARY KEY (game_id, player_id)
);
CREATE INDEX ON rsvps (player_id);

CREATE TABLE lineups (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  PRIMARY KEY (game_id, player_id)
);
CREATE INDEX ON lineups (player_id);
CREATE INDEX ON lineups (team_id);

-- Everyone who took part in a game. A player in a line-up counts without having a stat line.
CREATE VIEW appearances AS
  SELECT game_id, player_id, team_id, stats FROM stat_lines
  UNION ALL
  SELECT game_id, player_id, team_id, '{}'::jsonb FROM lineups
  WHERE NOT EXISTS (SELECT FROM stat_lines WHERE game_id = lineups.game_id AND player_id = lineups.player_id);

-- Amounts are in the minor unit of the group's currency.
CREATE TABLE charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  game_id uuid REFERENCES games ON DELETE SET NULL,
  period text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  is_split boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON charges (league_id, created_at);
CREATE INDEX ON charges (game_id);

CREATE TABLE shares (
  charge_id uuid NOT NULL REFERENCES charges ON DELETE CASCADE,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  amount_minor bigint NOT NULL,
  PRIMARY KEY (charge_id, player_id)
);
CREATE INDEX ON shares (player_id);

-- Money that changed hands. No change to a charge alters a row: see allocateReceipts.
CREATE TABLE receipts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  charge_id uuid REFERENCES charges ON DELETE SET NULL,
  -- Negative for a refund.
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON receipts (player_id, created_at);
CREATE INDEX ON receipts (charge_id);
