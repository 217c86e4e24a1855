export const OPTIONS_STORAGE_KEY = 'dev/options'

/** What the dev panel controls. The screenshot script writes the same key. */
const DEFAULT_OPTIONS = {
  clockOffsetMs: 0,
  isOnline: true,
  serverMode: 'ok',
  fakeServerPort: null,
  // The store.
  ownedProductId: null,
  purchaseOutcome: 'purchased',
  currency: 'EUR',
  storeMode: 'ok',
  // The browser preview's fakes.
  locationMode: 'granted',
  notificationMode: 'granted',
  backupFileText: null,
  isPanelHidden: false,
}

/** Observable options, which the fakes read at each call. `onChange` receives every new value. */
export function createOptions(initialValues, onChange) {
  let values = { ...DEFAULT_OPTIONS, ...initialValues }
  const listeners = new Set()
  return {
    get: () => values,
    set(changes) {
      values = { ...values, ...changes }
      onChange?.(values)
      listeners.forEach((listener) => listener(changes))
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
