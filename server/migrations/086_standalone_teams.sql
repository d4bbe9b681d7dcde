-- Up Migration
-- In a league of kind 'standalone', every other team is an opponent of this one.
ALTER TABLE leagues ADD standalone_team_id uuid UNIQUE REFERENCES teams DEFERRABLE INITIALLY DEFERRED;

-- Users who have accepted an operator's invitation and have not yet created their team.
CREATE TABLE standalone_team_grants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE
);
