const STORAGE_KEY = 'deviceId';

/** The random ID of this installation. The server binds each token to it. */
export function createDeviceIdentity({ storage, createId }) {
  let deviceId = null;

  return {
    /** Null while no ID is stored, since a token cannot be bound to a second one. */
    getDeviceId: () => deviceId,

    async loadDeviceId() {
      deviceId = await storage.getItem(STORAGE_KEY);
      if (deviceId) return;
      const newDeviceId = createId();
      await storage.setItem(STORAGE_KEY, newDeviceId);
      deviceId = newDeviceId;
    },
  };
}
