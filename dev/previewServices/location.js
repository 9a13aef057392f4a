import { POSITION_TIMEOUT_MS } from '@gatebook/domain/geofence';

const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: POSITION_TIMEOUT_MS };

export const location = {
  readPosition() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            isMockLocation: false,
          }),
        () => resolve(null),
        POSITION_OPTIONS
      );
    });
  },
};
