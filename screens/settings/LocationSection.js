export default function LocationSection() {
  return null
}
