export default function IssTile() {
  return null
}
