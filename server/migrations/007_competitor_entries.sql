-- Up Migration
-- In a sport with competitors, each is entered into any number of a season's divisions.
CREATE TABLE competitor_entries (
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  division_id uuid NOT NULL REFERENCES divisions ON DELETE CASCADE,
  PRIMARY KEY (player_id, division_id)
);
CREATE INDEX ON competitor_entries (division_id);
