import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Icon from '../../components/Icon.js'
import IconButton from '../../components/IconButton.js'
import Text from '../../components/Text.js'
import { getAltitudeBand, getCompassPoint } from '../../domain/sky/direction.js'
import { getNightDate } from '../../domain/sky/night.js'
import { useLocale } from '../../state/language.js'
import { TARGET_STYLES } from './targetStyles.js'
import { useTargetName } from './useTargetName.js'

function useTargetDetails({ type, key, visibility, ...target }, timeZone) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()

  function describePosition() {
    if (!visibility)
      return type === 'satellite' ? t('planner:targets.noPass') : t('planner:targets.notVisible')
    return t(`sky:positions.${getAltitudeBand(visibility.altitude)}`, {
      direction: t(`common:inDirection.${getCompassPoint(visibility.azimuth)}`),
      degrees: Math.round(visibility.altitude),
    })
  }

  function describeObject() {
    if (type === 'messier') {
      const kind = t(`sky:objectTypes.${target.objectType}`)
      return target.isShowpiece ? `M${key} · ${kind}` : kind
    }
    if (type !== 'shower' || !visibility) return null
    const date = formatDate(getNightDate(target.peakMs, timeZone), 'dayMonth')
    return t('sky:showerPeak', { date, rate: target.hourlyRate })
  }

  return type === 'custom' ? [] : [describePosition(), describeObject()].filter(Boolean)
}

/** A target with its best time and position. `onToggle(targetId)` adds a button for the plan. */
export default function TargetRow({ target, timeZone, isPlanned, onToggle }) {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const name = useTargetName()(target.id)
  const details = useTargetDetails(target, timeZone)
  const { icon, tone } = TARGET_STYLES[target.type]
  const bestTime = target.visibility && formatTime(target.visibility.bestTimeMs, timeZone)

  return (
    <View className={`flex-row items-center gap-3 py-3 pl-4 ${onToggle ? 'pr-2' : 'pr-4'}`}>
      <Icon name={icon} tone={tone} />
      <View accessible className="flex-1 gap-0.5">
        <View className="flex-row justify-between gap-2">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          {bestTime && (
            <Text
              tone="secondary"
              isNumeric
              aria-label={t('planner:targets.bestTime', { time: bestTime })}
            >
              {bestTime}
            </Text>
          )}
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="caption" tone="muted">
            {detail}
          </Text>
        ))}
      </View>
      {onToggle && (
        <IconButton
          isPlain
          icon={isPlanned ? 'checkmark-circle' : 'add-circle-outline'}
          tone="accentText"
          label={
            isPlanned ? t('planner:targets.remove', { name }) : t('planner:targets.add', { name })
          }
          onPress={() => onToggle(target.id)}
        />
      )}
    </View>
  )
}
