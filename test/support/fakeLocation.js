/** A location service that reports its `position`, which a test can replace, or set to null. */
export function createFakeLocation(position) {
  const location = {
    position: position && { accuracyM: 10, isMockLocation: false, ...position },
    readPosition: async () => location.position,
  };
  return location;
}
