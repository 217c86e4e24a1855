import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Notice from '../../components/Notice.js'
import SegmentedControl from '../../components/SegmentedControl.js'
import Text from '../../components/Text.js'
import { APOD_LANGUAGE } from '../../contracts/apod.js'
import { useExplanation } from '../../state/dailyImage.js'
import { useLocale } from '../../state/language.js'

export default function Explanation({ entry }) {
  const { t } = useTranslation()
  const { language: appLanguage } = useLocale()
  const [isOriginal, setIsOriginal] = useState(false)
  const language = isOriginal ? APOD_LANGUAGE : appLanguage
  const { text, hasFailed, refresh } = useExplanation(entry, language)
  const isTranslated = text !== null && language !== APOD_LANGUAGE
  return (
    <>
      {appLanguage !== APOD_LANGUAGE && (
        <SegmentedControl
          label={t('dailyImage:textLanguage')}
          options={[
            { value: false, label: t('dailyImage:translated') },
            { value: true, label: t('dailyImage:original') },
          ]}
          value={isOriginal}
          onChange={setIsOriginal}
        />
      )}
      {hasFailed && (
        <Notice
          icon="language"
          message={t('dailyImage:translationFailed')}
          action={{ label: t('common:retry'), onPress: refresh }}
        />
      )}
      {text === null && !hasFailed && (
        <Notice icon="language" tone="secondary" message={t('dailyImage:translating')} />
      )}
      <Text
        selectable
        variant="article"
        tone="secondary"
        accessibilityLanguage={isTranslated ? language : APOD_LANGUAGE}
      >
        {text ?? entry.explanation}
      </Text>
      {isTranslated && (
        <Text variant="caption" tone="muted">
          {t('dailyImage:machineTranslation')}
        </Text>
      )}
    </>
  )
}
