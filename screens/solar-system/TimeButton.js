import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'
import { useTimeStatus } from './useTimeStatus.js'

/** Shows the date and speed, and pauses or resumes, while the sheet covers the time controls. */
export default function TimeButton({ simulation }) {
  const { dateText, speedText, toggleIcon, toggleLabel } = useTimeStatus(simulation)
  return (
    <Touchable
      aria-label={`${toggleLabel}, ${dateText}, ${speedText}`}
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-hairline bg-background/60 px-3.5"
      onPress={simulation.togglePause}
    >
      <Text variant="caption" isNumeric maxFontSizeMultiplier={1.2} className="font-semibold">
        {`${dateText} · ${speedText}`}
      </Text>
      <Icon name={toggleIcon} size={15} tone="accentText" />
    </Touchable>
  )
}
