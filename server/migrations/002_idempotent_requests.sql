-- Up Migration
CREATE TABLE idempotent_requests (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Of the Idempotency-Key, the URL and the body.
  request_hash bytea NOT NULL,
  -- A JSON Web Encryption object. NULL only inside the transaction that handles the request.
  response json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, request_hash)
);
CREATE INDEX ON idempotent_requests (created_at);
