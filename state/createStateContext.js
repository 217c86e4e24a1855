import { createContext, use } from 'react'

/** Returns `[Provider, useValue]` for the value that the hook `useCreateValue(props)` returns. */
export function createStateContext(name, useCreateValue) {
  const Context = createContext(null)
  Context.displayName = name

  function Provider({ children, ...props }) {
    return <Context value={useCreateValue(props)}>{children}</Context>
  }

  function useValue() {
    const value = use(Context)
    if (value === null) throw new Error(`use${name} was called outside ${name}Provider`)
    return value
  }

  return [Provider, useValue]
}
