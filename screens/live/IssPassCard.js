import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AlertButton from '../../components/AlertButton.js'
import Card from '../../components/Card.js'
import Text from '../../components/Text.js'
import { getBrightnessBand } from '../../domain/orbit/forecast.js'
import { useNow } from '../../state/clock.js'
import { SECOND_MS } from '../../utils/time.js'
import { useIssPassText } from './issPassText.js'
import IssSkyPlot from './IssSkyPlot.js'

export default function IssPassCard({ pass, timeZone }) {
  const { t } = useTranslation()
  const { formatPassDay, formatPassTime, formatPassFigures, describePass } =
    useIssPassText(timeZone)
  const timeMs = useNow(5 * SECOND_MS)
  const day = pass.startTimeMs <= timeMs ? t('iss:visibleNow') : formatPassDay(pass)
  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2">
      <IssSkyPlot skyPath={pass.skyPath} timeMs={timeMs} />
      <View className="min-w-[160px] flex-1 gap-0.5">
        <Text variant="label" tone="accentText">
          {day} · {t(`iss:brightness.${getBrightnessBand(pass)}`)}
        </Text>
        <View className="min-h-11 flex-row items-center justify-between">
          <Text variant="value" isNumeric>
            {formatPassTime(pass)}
          </Text>
          <AlertButton kind="issPass" timeMs={pass.startTimeMs} />
        </View>
        <Text variant="caption" tone="secondary">
          {describePass(pass)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatPassFigures(pass)}
        </Text>
      </View>
    </Card>
  )
}
