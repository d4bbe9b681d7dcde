-- Up Migration
CREATE TABLE leagues (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  search_name text NOT NULL,
  sport text NOT NULL,
  time_zone text NOT NULL,
  logo_url text,
  kind text NOT NULL DEFAULT 'league' CHECK (kind IN ('league', 'pickup', 'standalone')),
  is_flash boolean NOT NULL DEFAULT false,
  is_private boolean NOT NULL DEFAULT false,
  is_archived boolean NOT NULL DEFAULT false,
  own_content_only boolean NOT NULL DEFAULT false,
  charges_for_app boolean NOT NULL DEFAULT false,
  payment_due_at date,
  payment_note text NOT NULL DEFAULT '',
  current_season_id uuid NOT NULL,
  -- In a league of kind 'standalone', every other team is an opponent of this one.
  standalone_team_id uuid UNIQUE,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON leagues (payment_due_at) WHERE charges_for_app;
CREATE TRIGGER delete_replaced_logo AFTER UPDATE OF logo_url OR DELETE ON leagues
  FOR EACH ROW EXECUTE FUNCTION delete_replaced_image('logo_url');

CREATE TABLE league_members (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('staff', 'leagueMember')),
  PRIMARY KEY (league_id, user_id)
);
CREATE INDEX ON league_members (user_id);

CREATE TABLE seasons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  name text NOT NULL,
  settings jsonb NOT NULL,
  standings_rules jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON seasons (league_id);
ALTER TABLE leagues ADD FOREIGN KEY (current_season_id) REFERENCES seasons DEFERRABLE INITIALLY DEFERRED;
CREATE INDEX ON leagues (current_season_id);

CREATE TABLE divisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  name text NOT NULL,
  search_name text NOT NULL,
  category text NOT NULL DEFAULT '',
  sort_index integer NOT NULL,
  zones jsonb NOT NULL DEFAULT '[]',
  is_schedule_complete boolean NOT NULL DEFAULT false,
  CONSTRAINT divisions_name_unique UNIQUE (season_id, search_name, category)
);
CREATE INDEX ON divisions (league_id);

CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  name text NOT NULL,
  search_name text NOT NULL,
  note text NOT NULL DEFAULT '',
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT venues_name_unique UNIQUE (league_id, search_name)
);

CREATE TABLE teams (
  id uuid PRIMARY KEY,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  name text NOT NULL,
  search_name text NOT NULL,
  color text NOT NULL,
  logo_url text,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON teams (league_id, search_name);
ALTER TABLE leagues ADD FOREIGN KEY (standalone_team_id) REFERENCES teams DEFERRABLE INITIALLY DEFERRED;
CREATE TRIGGER delete_replaced_logo AFTER UPDATE OF logo_url OR DELETE ON teams
  FOR EACH ROW EXECUTE FUNCTION delete_replaced_image('logo_url');

-- A team belongs to its league and is entered into one division each season.
CREATE TABLE division_entries (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  division_id uuid NOT NULL REFERENCES divisions ON DELETE CASCADE,
  withdrawal_mode text CHECK (withdrawal_mode IN ('forfeitRemaining', 'voidAll')),
  PRIMARY KEY (team_id, season_id)
);
CREATE INDEX ON division_entries (division_id);
CREATE INDEX ON division_entries (season_id);

CREATE TABLE team_members (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('captain', 'teamMember')),
  PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON team_members (user_id);

CREATE TABLE players (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  team_id uuid REFERENCES teams ON DELETE SET NULL,
  -- The roster that the player was last removed from.
  former_team_id uuid REFERENCES teams ON DELETE SET NULL,
  name text NOT NULL,
  search_name text NOT NULL,
  number integer,
  photo_url text
);
CREATE INDEX ON players (league_id, search_name);
CREATE INDEX ON players (team_id);
CREATE INDEX ON players (former_team_id);
CREATE TRIGGER delete_replaced_photo AFTER UPDATE OF photo_url OR DELETE ON players
  FOR EACH ROW EXECUTE FUNCTION delete_replaced_image('photo_url');
