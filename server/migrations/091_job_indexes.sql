-- Up Migration
-- Recurring jobs read only the rows that are due.
CREATE INDEX ON sessions (expires_at);
CREATE INDEX ON sign_in_codes (expires_at);
CREATE INDEX ON idempotent_requests (created_at);
CREATE INDEX ON outgoing_alerts (created_at);
CREATE INDEX ON inbox_alerts (created_at);
CREATE INDEX ON leagues (payment_due_at) WHERE charges_for_app;
CREATE INDEX ON pickup_games (game_id) WHERE requests_attendance AND requested_at IS NULL;
