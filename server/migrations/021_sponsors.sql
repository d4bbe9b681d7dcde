-- Up Migration
CREATE TABLE sponsors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  name text NOT NULL,
  image_url text,
  link_url text,
  placements text[] NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sponsors (league_id);
CREATE TRIGGER delete_replaced_image AFTER UPDATE OF image_url OR DELETE ON sponsors
  FOR EACH ROW EXECUTE FUNCTION delete_replaced_image('image_url');
