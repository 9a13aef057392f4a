const BROWSER_PERMISSION_NAMES = {
  camera: 'camera',
  location: 'geolocation',
  notifications: 'notifications',
};
// It starts once the user has answered the prompt.
const PROBE_TIMEOUT_MS = 100;

// A browser prompts when the device is first used, so only an explicit denial blocks.
async function isPermissionGranted(name) {
  const { state } = await navigator.permissions.query({ name: BROWSER_PERMISSION_NAMES[name] });
  return state !== 'denied';
}

/** Prompts for the location immediately, so that a denial is not reported as a null position. */
async function requestPermission(name) {
  if (name === 'notifications') await window.Notification?.requestPermission();
  if (name !== 'location') return isPermissionGranted(name);
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { maximumAge: Infinity, timeout: PROBE_TIMEOUT_MS }
    );
  });
}

export const permissions = {
  isPermissionGranted,
  requestPermission,
  isExactAlarmDeniedByDefault: () => false,
  async openSettings() {
    window.alert("Change the permission in the browser's site settings, then return to this tab.");
  },
};
