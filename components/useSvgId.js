import { useId } from 'react'

/** A unique id that is valid inside `url(#…)`, which React's own ids are not. */
export function useSvgId() {
  return `svg${useId().replace(/\W/g, '')}`
}
