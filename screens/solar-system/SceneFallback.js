import { useTranslation } from 'react-i18next'

import Notice from '../../components/Notice.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import { BODY_FACTS, BODY_IDS } from '../../domain/solar-system/facts.js'
import BodyThumbnail from './BodyThumbnail.js'

/** Replaces the scene on a device that cannot draw it. */
export default function SceneFallback({ onSelect, onRetry }) {
  const { t } = useTranslation()
  return (
    <Screen title={t('solarSystem:title')}>
      <Notice
        message={t('solarSystem:unavailable')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
      <RowGroup>
        {BODY_IDS.map((bodyId) => (
          <Row
            key={bodyId}
            leading={<BodyThumbnail bodyId={bodyId} />}
            title={t(`common:bodies.${bodyId}`)}
            subtitle={t(`solarSystem:kinds.${BODY_FACTS[bodyId].kind}`)}
            onPress={() => onSelect(bodyId)}
          />
        ))}
      </RowGroup>
    </Screen>
  )
}
