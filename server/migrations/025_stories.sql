-- Up Migration
CREATE TABLE stories (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A public league or a pickup group. It decides who sees the story.
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  sport text NOT NULL,
  image_url text NOT NULL,
  caption text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON stories (sport, expires_at);
CREATE INDEX ON stories (league_id, expires_at);
CREATE INDEX ON stories (author_id);
CREATE TRIGGER delete_replaced_image AFTER DELETE ON stories
  FOR EACH ROW EXECUTE FUNCTION delete_replaced_image('image_url');

CREATE TABLE story_likes (
  story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (story_id, user_id)
);
CREATE INDEX ON story_likes (user_id);
