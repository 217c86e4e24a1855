export function createApiClient() {
  return {}
}
