export function createFakeImageStore() {
  return {}
}
