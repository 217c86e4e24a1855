export function createFakeReminders() {
  return {}
}
