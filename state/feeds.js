export function FeedsProvider({ children }) {
  return children
}
