export default function SolarSystemCard() {
  return null
}
