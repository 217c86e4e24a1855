export default function ProSection() {
  return null
}
