-- Up Migration
CREATE TABLE worker_heartbeats (
  -- The value of graphile_worker.jobs.locked_by.
  worker_id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);
