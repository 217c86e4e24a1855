export function createFakeBackupFiles() {
  return {}
}
