export function DeviceLocationUpdater({ children }) {
  return children
}
