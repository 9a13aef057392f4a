-- Up Migration

-- Appends to the list, so that an admin's edits, deletions and order are unchanged.
INSERT INTO videos (sort_order, title, duration_sec, video_path)
SELECT (SELECT coalesce(max(sort_order), 0) FROM videos) + order_offset, title, 30, video_path
FROM (VALUES
  (1, 'Switch user', '/tutorials/switch-user.mp4'),
  (2, 'Get help in an emergency', '/tutorials/emergency.mp4')
) AS tutorials (order_offset, title, video_path);
