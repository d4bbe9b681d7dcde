-- Up Migration
-- `event` is never changed: a correction is a later event that names its target.
CREATE TABLE game_events (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  -- Only 'applied' rows form the log. The others are kept so that a repeated request gets the same answer.
  status text NOT NULL CHECK (status IN ('applied', 'rejected', 'held', 'dismissed')),
  field text,
  reason text,
  event jsonb NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  received_at timestamptz(3) NOT NULL,
  PRIMARY KEY (game_id, id)
);
CREATE INDEX ON game_events (game_id) WHERE status = 'held';
CREATE INDEX ON game_events (user_id);

-- What the log replays to under `context`, so that a new event needs no replay.
CREATE TABLE game_snapshots (
  game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
  context jsonb NOT NULL,
  state jsonb NOT NULL,
  event_count integer NOT NULL
);

CREATE TABLE game_scorers (
  game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id uuid,
  active_at timestamptz(3) NOT NULL
);
CREATE INDEX ON game_scorers (user_id);
