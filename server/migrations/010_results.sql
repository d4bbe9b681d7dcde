-- Up Migration
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  source text NOT NULL,
  previous_result jsonb,
  result jsonb,
  event_changes jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_entries (game_id);
CREATE INDEX ON audit_entries (user_id);
