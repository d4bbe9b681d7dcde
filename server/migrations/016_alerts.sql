-- Up Migration
-- The outbox. Rows outlive their delivery, so that a repeated dedupe_key is ignored.
CREATE TABLE outgoing_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  dedupe_key text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  email jsonb,
  delivered_channels text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, dedupe_key)
);
CREATE INDEX ON outgoing_alerts (created_at);
CREATE INDEX ON outgoing_alerts (dedupe_key);

CREATE TABLE inbox_alerts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON inbox_alerts (user_id, created_at);
CREATE INDEX ON inbox_alerts (created_at);

-- A followed game as it was before the writes that its followers have not been told of. A trigger fills it, so no
-- write path can omit its alerts.
CREATE TABLE unannounced_game_changes (
  game_id uuid PRIMARY KEY,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  -- NULL for a new game.
  previous_row jsonb,
  -- The league's updated_at in the first of those writes.
  recorded_at timestamptz(3) NOT NULL,
  -- The user who made all of those writes, as lockLeague names them. Otherwise NULL.
  author_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON unannounced_game_changes (league_id, recorded_at);
CREATE INDEX ON unannounced_game_changes (author_id);

CREATE FUNCTION record_unannounced_game_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM follows WHERE team_id IN (NEW.home_team_id, NEW.away_team_id, OLD.home_team_id, OLD.away_team_id)) THEN
    -- Selects no row while the league itself is being deleted.
    INSERT INTO unannounced_game_changes (game_id, league_id, previous_row, recorded_at, author_id)
    SELECT coalesce(NEW.id, OLD.id), id, to_jsonb(OLD), updated_at,
      (SELECT id FROM users WHERE id = nullif(current_setting('homestand.author_id', true), '')::uuid)
    FROM leagues WHERE id = coalesce(NEW.league_id, OLD.league_id)
    ON CONFLICT (game_id) DO UPDATE SET author_id = NULL
    WHERE unannounced_game_changes.author_id IS DISTINCT FROM excluded.author_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_insert_or_delete AFTER INSERT OR DELETE ON games
FOR EACH ROW EXECUTE FUNCTION record_unannounced_game_change();

-- A live score changes often and alerts nobody.
CREATE TRIGGER record_update AFTER UPDATE ON games
FOR EACH ROW WHEN (
  (OLD.status, OLD.start_at, OLD.venue_id, OLD.video_ids, OLD.outcome)
    IS DISTINCT FROM (NEW.status, NEW.start_at, NEW.venue_id, NEW.video_ids, NEW.outcome)
  OR (NEW.status = 'final' AND (OLD.home_score, OLD.away_score) <> (NEW.home_score, NEW.away_score))
) EXECUTE FUNCTION record_unannounced_game_change();
