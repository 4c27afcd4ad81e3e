function requestBrowserPosition(timeout) {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      // Resolves in a later task: Chromium answers a request made during this
      // callback only when the position changes.
      ({ coords }) =>
        setTimeout(resolve, 0, { lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(new Error(`Location failed: code=${code} message=${message}`)),
      { timeout },
    );
  });
}

export function createLocation(permissions) {
  return {
    async getPosition({ timeoutMs }) {
      const status = permissions.readStatus('location');
      if (status !== 'granted') {
        throw new Error(`Location permission is not granted: status=${status}`);
      }
      return requestBrowserPosition(timeoutMs);
    },
  };
}
