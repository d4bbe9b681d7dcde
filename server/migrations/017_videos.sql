-- Up Migration
CREATE TABLE videos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  youtube_id text NOT NULL,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('liveStream', 'fullGame', 'highlights', 'clip')),
  start_seconds integer NOT NULL,
  sort_index integer NOT NULL,
  period_start_seconds jsonb NOT NULL DEFAULT '[]',
  event_seconds jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT videos_source_unique UNIQUE (game_id, youtube_id, start_seconds)
);
