-- Up Migration
CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- A report copies its target, so an author cannot clear it by deleting the content.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('message', 'story', 'user')),
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The league whose staff may resolve the report. NULL leaves it to operators.
  league_id uuid REFERENCES leagues ON DELETE SET NULL,
  source_name text NOT NULL,
  text text NOT NULL,
  image_url text,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  -- NULL while the report is open.
  resolution text CHECK (resolution IN ('remove', 'dismiss', 'suspend')),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON reports (kind, target_id, reporter_id) WHERE resolution IS NULL;
CREATE INDEX ON reports (author_id);
CREATE INDEX ON reports (league_id);
CREATE INDEX ON reports (reporter_id);

-- Keeps a suspension in force after its account is deleted.
CREATE TABLE retained_suspensions (
  id uuid PRIMARY KEY,
  username text NOT NULL,
  email_hash bytea NOT NULL UNIQUE
);
