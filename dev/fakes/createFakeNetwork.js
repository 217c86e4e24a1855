export function createFakeNetwork(options) {
  return {
    getIsConnected: async () => options.get().isOnline,
    subscribe: (listener) =>
      options.subscribe((changes) => 'isOnline' in changes && listener(changes.isOnline)),
  }
}
