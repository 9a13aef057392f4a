const BROWSER_PERMISSION_NAMES = { camera: 'camera', location: 'geolocation' };

// A browser prompts when the device is first used, so only an explicit denial blocks.
async function isPermissionGranted(name) {
  const { state } = await navigator.permissions.query({ name: BROWSER_PERMISSION_NAMES[name] });
  return state !== 'denied';
}

export const permissions = {
  isPermissionGranted,
  requestPermission: isPermissionGranted,
  async openSettings() {
    window.alert("Change the permission in the browser's site settings, then return to this tab.");
  },
};
