-- Up Migration
CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  league_id uuid REFERENCES leagues ON DELETE CASCADE,
  team_id uuid REFERENCES teams ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('staff', 'captain', 'teamMember', 'teamAdmin')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'used', 'revoked')),
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  CHECK ((role = 'teamAdmin') = (league_id IS NULL)),
  CHECK ((role IN ('staff', 'teamAdmin')) = (team_id IS NULL))
);
CREATE INDEX ON invitations (league_id);
CREATE INDEX ON invitations (team_id);
CREATE INDEX ON invitations (inviter_id);
