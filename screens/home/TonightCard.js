export default function TonightCard() {
  return null
}
