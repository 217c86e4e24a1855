export function createBilling() {
  return {}
}
