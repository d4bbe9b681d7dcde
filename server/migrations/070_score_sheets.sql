-- Up Migration
-- The status is games.sheet_status, which is public. Everything here is for staff and the two captains.
CREATE TABLE game_sheets (
  game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
  -- New for each upload. A job whose upload has been replaced writes nothing.
  upload_id uuid NOT NULL UNIQUE,
  photo_url text NOT NULL,
  parsed_result jsonb,
  reading jsonb,
  failure jsonb,
  -- A confirmed result: it is being applied or, while the status is "scoring", awaits staff.
  confirmed_input jsonb,
  confirmed_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON game_sheets (confirmed_by);

CREATE TRIGGER delete_replaced_photo AFTER UPDATE OF photo_url OR DELETE ON game_sheets
  FOR EACH ROW EXECUTE FUNCTION delete_replaced_image('photo_url');
