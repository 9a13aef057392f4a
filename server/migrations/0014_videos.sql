-- Up Migration

CREATE TABLE videos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  duration_sec integer NOT NULL CHECK (duration_sec > 0),
  video_path text NOT NULL,
  sort_order integer NOT NULL
);

INSERT INTO videos (sort_order, title, duration_sec, video_path) VALUES
  (1, 'Check in a booking', 30, '/tutorials/check-in.mp4'),
  (2, 'Register a walk-in and check out', 30, '/tutorials/walk-in.mp4'),
  (3, 'Run a patrol', 30, '/tutorials/patrol.mp4'),
  (4, 'Report an incident', 30, '/tutorials/incident.mp4'),
  (5, 'Clock in', 30, '/tutorials/clock-in.mp4');
