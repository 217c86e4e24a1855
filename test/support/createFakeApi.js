export function createFakeApi() {
  return {}
}
