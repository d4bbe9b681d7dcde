-- Up Migration
-- A team's or group's channel has its owner's id, so clients need no lookup.
CREATE TABLE channels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('team', 'group', 'direct')),
  -- The league whose staff moderate the channel.
  league_id uuid REFERENCES leagues ON DELETE CASCADE,
  team_id uuid UNIQUE REFERENCES teams ON DELETE CASCADE,
  first_user_id uuid REFERENCES users ON DELETE CASCADE,
  second_user_id uuid REFERENCES users ON DELETE CASCADE,
  updated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  UNIQUE (first_user_id, second_user_id),
  CHECK (first_user_id < second_user_id),
  CHECK ((kind = 'direct') = (league_id IS NULL)),
  CHECK ((kind = 'team') = (team_id IS NOT NULL))
);
CREATE INDEX ON channels (league_id);
CREATE INDEX ON channels (second_user_id);

CREATE FUNCTION create_team_channel() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO channels (id, kind, league_id, team_id) SELECT id, 'team', league_id, id FROM teams WHERE id = NEW.team_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER create_team_channel AFTER INSERT ON team_members FOR EACH ROW EXECUTE FUNCTION create_team_channel();

-- Derived from the role tables, so losing a role ends membership in the same transaction.
CREATE VIEW channel_members (channel_id, user_id) AS
  SELECT team_id, user_id FROM team_members
  UNION ALL SELECT id, user_id FROM channels JOIN league_members ON league_members.league_id = id
  UNION ALL SELECT id, first_user_id FROM channels WHERE kind = 'direct'
  UNION ALL SELECT id, second_user_id FROM channels WHERE kind = 'direct';

CREATE TABLE channel_states (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_muted boolean NOT NULL DEFAULT false,
  read_until timestamptz(3) NOT NULL DEFAULT 'epoch',
  -- The sent_at of the last message that alerted the user.
  alerted_until timestamptz(3) NOT NULL DEFAULT 'epoch',
  PRIMARY KEY (channel_id, user_id)
);
CREATE INDEX ON channel_states (user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (channel_id, sent_at)
);
CREATE INDEX ON messages (sender_id);

CREATE TABLE deleted_messages (
  message_id uuid PRIMARY KEY,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  deleted_at timestamptz(3) NOT NULL
);
CREATE INDEX ON deleted_messages (channel_id, deleted_at);

-- Alerts quote their message. A trigger, so that cascading deletes remove the quotes too.
CREATE FUNCTION delete_message_alerts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Arrays, because a join's cached plan could be one that scans every alert.
  WITH alerts AS (
    DELETE FROM outgoing_alerts WHERE dedupe_key = ANY(ARRAY(SELECT id::text FROM old_messages)) RETURNING id
  )
  DELETE FROM inbox_alerts WHERE id = ANY(ARRAY(SELECT id FROM alerts));
  RETURN NULL;
END $$;

CREATE TRIGGER delete_message_alerts AFTER DELETE ON messages REFERENCING OLD TABLE AS old_messages
  FOR EACH STATEMENT EXECUTE FUNCTION delete_message_alerts();
