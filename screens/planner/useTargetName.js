import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

const TARGET_ID_PATTERN = /^(moon|planet|satellite|shower|messier):(\w+)$/

const TRANSLATION_KEY_GETTERS = {
  moon: () => 'common:bodies.moon',
  planet: (key) => `common:bodies.${key}`,
  satellite: (key) => `sky:satellites.${key}`,
  shower: (key) => `sky:showers.${key}`,
  messier: (key) => `sky:messier.${key}`,
}

/** Returns `getTargetName(targetId)`. A target that the user typed is its own name. */
export function useTargetName() {
  const { t, i18n } = useTranslation()
  return useCallback(
    (targetId) => {
      const [, type, key] = TARGET_ID_PATTERN.exec(targetId) ?? []
      if (!type) return targetId
      const translationKey = TRANSLATION_KEY_GETTERS[type](key)
      if (i18n.exists(translationKey)) return t(translationKey)
      return type === 'messier' ? `M${key}` : targetId
    },
    [t, i18n]
  )
}
