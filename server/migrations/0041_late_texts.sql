-- Up Migration

-- When an admin last erased someone at a site. The row is also the site's one review item for all
-- of its late_texts.
CREATE TABLE site_erasures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL UNIQUE REFERENCES sites ON DELETE CASCADE,
  erased_at timestamptz(3) NOT NULL,
  flagged_at timestamptz(3),
  flags text[] NOT NULL DEFAULT '{}',
  reviewed_causes text[] NOT NULL DEFAULT '{}'
);

CREATE VIEW unreviewed_site_erasures AS
SELECT id, site_id, flagged_at AS occurred_at, 'Texts sent after an erasure' AS title,
  NULL::uuid AS staff_id, get_unreviewed_causes(flags, reviewed_causes) AS causes
FROM site_erasures
WHERE NOT flags <@ reviewed_causes;

-- The records with a text that a device queued before an erasure and sent after it.
CREATE TABLE late_texts (
  site_id uuid NOT NULL REFERENCES site_erasures (site_id) ON DELETE CASCADE,
  record_id uuid NOT NULL,
  record_type text NOT NULL,
  queued_at timestamptz(3) NOT NULL,
  PRIMARY KEY (site_id, record_id)
);

-- The audit rows with a text that its record does not have. The condition is that of
-- selectCandidateAuditRows.
DROP STATISTICS audit_entries_free_text_statistics;
DROP INDEX audit_entries_free_text_index;
CREATE INDEX audit_entries_free_text_index ON audit_entries (site_id)
WHERE reason IS NOT NULL OR action = 'submit_outdated'
  OR new_values ?| '{commentText,observedDetails}'
  OR old_values ?| '{closingNote,description,destination,gateNote,groupName,hostName,locationText,notes,overrideReason,purpose,reason,summary,text}';

-- An erasure reads each distinct text of these once.
CREATE INDEX visits_purpose_index ON visits (site_id, purpose);
CREATE INDEX visits_destination_index ON visits (site_id, destination);
CREATE INDEX visits_host_name_index ON visits (site_id, host_name);
