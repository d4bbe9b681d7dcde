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
  confirmed_by uuid REFERENCES users ON DELETE SET NULL,
  -- The applied sheet that this one replaced. It is kept until another sheet changes the result.
  earlier_sheet jsonb
);
CREATE INDEX ON game_sheets (confirmed_by);

CREATE FUNCTION delete_unused_sheet_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM images WHERE url IN (OLD.photo_url, OLD.earlier_sheet ->> 'photoUrl')
    AND url IS DISTINCT FROM NEW.photo_url AND url IS DISTINCT FROM NEW.earlier_sheet ->> 'photoUrl';
  RETURN NULL;
END $$;

CREATE TRIGGER delete_unused_photos AFTER UPDATE OR DELETE ON game_sheets
  FOR EACH ROW EXECUTE FUNCTION delete_unused_sheet_photos();
