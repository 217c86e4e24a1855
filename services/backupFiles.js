export const backupFiles = {}
