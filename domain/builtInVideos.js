/** The videos of server/tutorials/, with which the migrations fill Help. */
export const BUILT_IN_VIDEOS = [
  { title: 'Check in a booking', durationSec: 30, videoPath: '/tutorials/check-in.mp4' },
  {
    title: 'Register a walk-in and check out',
    durationSec: 30,
    videoPath: '/tutorials/walk-in.mp4',
  },
  { title: 'Run a patrol', durationSec: 30, videoPath: '/tutorials/patrol.mp4' },
  { title: 'Report an incident', durationSec: 30, videoPath: '/tutorials/incident.mp4' },
  { title: 'Clock in', durationSec: 30, videoPath: '/tutorials/clock-in.mp4' },
  { title: 'Switch user', durationSec: 30, videoPath: '/tutorials/switch-user.mp4' },
  { title: 'Get help in an emergency', durationSec: 30, videoPath: '/tutorials/emergency.mp4' },
];
