-- Up Migration
CREATE TABLE images (
  -- The path that the owning row stores, such as /images/<uuid>.
  url text NOT NULL,
  size text NOT NULL CHECK (size IN ('small', 'large')),
  data bytea NOT NULL,
  is_private boolean NOT NULL,
  expires_at timestamptz,
  PRIMARY KEY (url, size)
);
-- WebP is already compressed.
ALTER TABLE images ALTER COLUMN data SET STORAGE EXTERNAL;
CREATE INDEX ON images (expires_at) WHERE expires_at IS NOT NULL;

-- A trigger, so that cascading deletes release their images too. Its argument names the URL column.
CREATE FUNCTION delete_replaced_image() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM images WHERE url = to_jsonb(OLD) ->> TG_ARGV[0] AND url IS DISTINCT FROM to_jsonb(NEW) ->> TG_ARGV[0];
  RETURN NULL;
END $$;
