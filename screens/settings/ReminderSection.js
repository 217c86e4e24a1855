export default function ReminderSection() {
  return null
}
