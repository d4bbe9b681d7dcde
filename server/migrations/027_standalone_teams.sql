-- Up Migration
-- Users who have accepted an operator's invitation and have not yet created their team.
CREATE TABLE standalone_team_grants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE
);
