import { useEffect, useState } from 'react'

import { useServices } from '../../state/services.js'

const LOADING_STATE = { products: null, hasFailed: false }

/** The store's products, which are null while they load and after a failure. */
export function useProducts() {
  const { billing } = useServices()
  const [state, setState] = useState(LOADING_STATE)

  useEffect(() => {
    if (state !== LOADING_STATE) return
    billing.getProducts().then(
      (products) => setState({ products, hasFailed: false }),
      () => setState({ products: null, hasFailed: true })
    )
  }, [billing, state])

  return { ...state, reload: () => setState(LOADING_STATE) }
}
