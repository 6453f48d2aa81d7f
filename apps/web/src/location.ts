import type { DeviceLocation } from '@fsc/screens/device/location';

export const location: DeviceLocation = {
  // A browser asks only when it is asked for a position.
  isAllowed: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied',
  currentPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        { enableHighAccuracy: true, maximumAge: 30_000 },
      );
    }),
};
