export default function DailyImageCard() {
  return null
}
