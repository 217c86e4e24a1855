const DEFAULT_COORDINATES = { latitude: 41.9028, longitude: 12.4964 }

/** Follows the `locationMode` option, and the `deviceCoordinates` option when it is set. */
export function createFakeLocation(options) {
  let hasPrompted = false
  const isDenied = () => options.get().locationMode === 'denied'
  return {
    async getPermission() {
      if (isDenied()) return 'denied'
      return hasPrompted ? 'granted' : 'undetermined'
    },
    async requestPermission() {
      hasPrompted = true
      return isDenied() ? 'denied' : 'granted'
    },
    async getPosition() {
      const { locationMode, deviceCoordinates = DEFAULT_COORDINATES } = options.get()
      return locationMode === 'granted'
        ? { coordinates: deviceCoordinates }
        : { errorCode: locationMode }
    },
  }
}
