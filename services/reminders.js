export function createReminders() {
  return {}
}
