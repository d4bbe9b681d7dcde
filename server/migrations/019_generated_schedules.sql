-- Up Migration
-- A row outlives its games, because its settings are the next schedule's defaults.
CREATE TABLE generated_schedules (
  id uuid PRIMARY KEY,
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  settings jsonb NOT NULL,
  game_ids uuid[] NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON generated_schedules (season_id);
