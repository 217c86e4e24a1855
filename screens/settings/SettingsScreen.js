import { useTranslation } from 'react-i18next'

import Deferred from '../../components/Deferred.js'
import Screen from '../../components/Screen.js'
import Section from '../../components/Section.js'
import SegmentedControl from '../../components/SegmentedControl.js'
import { LANGUAGES } from '../../domain/learn/taxonomy.js'
import { LANGUAGE_NAMES } from '../../localization/locale.js'
import { useLocale } from '../../state/language.js'
import { NIGHT_MODES } from '../../state/records/settingsRecord.js'
import { useSettings } from '../../state/settings.js'
import AboutSection from './AboutSection.js'
import DataSection from './DataSection.js'
import LocationSection from './LocationSection.js'
import ProSection from './ProSection.js'
import ReminderSection from './ReminderSection.js'

function getNightModeHint(t, { nightMode, locationSource }) {
  if (nightMode !== 'auto') return t('settings:nightModeHint')
  return locationSource === 'none' ? t('settings:autoByClock') : t('settings:autoBySun')
}

export default function SettingsScreen() {
  const { t } = useTranslation()
  const { language } = useLocale()
  const { settings, updateSettings } = useSettings()
  return (
    <Screen title={t('settings:title')}>
      <ProSection />
      <Section title={t('settings:language')}>
        <SegmentedControl
          label={t('settings:language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
        />
      </Section>
      <Section title={t('common:nightMode')} footnote={getNightModeHint(t, settings)}>
        <SegmentedControl
          label={t('common:nightMode')}
          options={NIGHT_MODES.map((value) => ({
            value,
            label: t(`settings:nightModes.${value}`),
          }))}
          value={settings.nightMode}
          onChange={(value) => updateSettings({ nightMode: value, nightModeOverride: null })}
        />
      </Section>
      <Deferred skeletonHeight="h-40">
        <LocationSection />
        <ReminderSection />
        <DataSection />
        <AboutSection />
      </Deferred>
    </Screen>
  )
}
