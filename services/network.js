import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

// `isConnected` is undefined while the state is unknown; the request timeout then decides.
export const network = {
  async getIsConnected() {
    return (await getNetworkStateAsync()).isConnected !== false
  },

  /** Calls `listener(isConnected)` on each change, and returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false))
    return () => subscription.remove()
  },
}
