export default function AuroraNote() {
  return null
}
