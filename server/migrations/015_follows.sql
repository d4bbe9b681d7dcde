-- Up Migration
CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  sort_index integer NOT NULL,
  muted_kinds text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, team_id)
);
CREATE INDEX ON follows (team_id);
