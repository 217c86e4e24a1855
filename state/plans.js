export function PlansProvider({ children }) {
  return children
}
