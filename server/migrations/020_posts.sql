-- Up Migration
CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for a platform-wide post.
  league_id uuid REFERENCES leagues ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  image_url text,
  video jsonb,
  is_pinned boolean NOT NULL DEFAULT false,
  published_at timestamptz(3) NOT NULL
);
CREATE INDEX ON posts (league_id, published_at);
CREATE UNIQUE INDEX ON posts (league_id) WHERE is_pinned;
CREATE TRIGGER delete_replaced_image AFTER UPDATE OF image_url OR DELETE ON posts
  FOR EACH ROW EXECUTE FUNCTION delete_replaced_image('image_url');

CREATE TABLE dismissals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX ON dismissals (post_id);
