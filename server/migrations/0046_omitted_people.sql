-- Up Migration

-- Whether a job adds the people whose check-in reaches the server after the roll call's finish.
ALTER TABLE roll_calls ADD COLUMN adds_omitted_people boolean NOT NULL DEFAULT false;

-- Jobs read the unfinished roll calls, and the recently finished ones.
CREATE INDEX roll_calls_finish_index ON roll_calls (finished_at);
