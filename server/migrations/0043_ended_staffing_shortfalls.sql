-- Up Migration

-- A site's row now outlives its shortfall, so that the check can distinguish a past shortfall that
-- has had its alert from one that it has not seen before.
ALTER TABLE staffing_shortfalls ADD COLUMN has_ended boolean NOT NULL DEFAULT false;
