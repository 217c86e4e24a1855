/** One file slot, `backupFileText`: an export fills it, and the picker cancels while it is null. */
export function createFakeBackupFiles(options) {
  return {
    removeSharedFiles() {},
    shareFile: async (_fileName, text) => options.set({ backupFileText: text }),
    async pickFileText(assertSize) {
      const text = options.get().backupFileText
      if (text !== null) assertSize(new TextEncoder().encode(text).byteLength)
      return text
    },
  }
}
