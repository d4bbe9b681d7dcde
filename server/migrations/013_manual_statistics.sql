-- Up Migration
CREATE TABLE manual_statistics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  name text NOT NULL,
  search_name text NOT NULL,
  is_lowest_first boolean NOT NULL,
  CONSTRAINT manual_statistics_name_unique UNIQUE (league_id, search_name)
);

CREATE TABLE manual_values (
  statistic_id uuid NOT NULL REFERENCES manual_statistics ON DELETE CASCADE,
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  value double precision NOT NULL,
  PRIMARY KEY (statistic_id, season_id, player_id)
);
CREATE INDEX ON manual_values (season_id);
CREATE INDEX ON manual_values (player_id);
CREATE INDEX ON manual_values (team_id);
