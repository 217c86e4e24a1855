import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ExternalLinkRow from '../../components/ExternalLinkRow.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import Section from '../../components/Section.js'
import Sheet from '../../components/Sheet.js'
import Text from '../../components/Text.js'
import { CREDIT_GROUPS, LIBRARIES } from './credits.js'

function CreditRow({ credit, onShowLicense }) {
  const { t } = useTranslation()
  const { id, author, license, isModified, url = license?.url } = credit
  const title = t(`legal:credits.subjects.${id}`)
  const facts = [
    author,
    license === null ? t('legal:credits.publicDomain') : license?.name,
    isModified && t('legal:credits.modified'),
  ]
  const subtitle = facts.filter(Boolean).join(' · ')
  if (url) return <ExternalLinkRow title={title} subtitle={subtitle} url={url} />
  const showLicense = () => onShowLicense({ title, text: license.text })
  return <Row title={title} subtitle={subtitle} onPress={license ? showLicense : undefined} />
}

export default function CreditsScreen() {
  const { t } = useTranslation()
  const [openLicense, setOpenLicense] = useState(null)
  return (
    <Screen title={t('legal:credits.title')}>
      <Text tone="secondary">{t('legal:credits.intro')}</Text>
      {Object.entries(CREDIT_GROUPS).map(([groupId, credits]) => (
        <Section key={groupId} title={t(`legal:credits.groups.${groupId}`)}>
          <RowGroup>
            {credits.map((credit) => (
              <CreditRow key={credit.id} credit={credit} onShowLicense={setOpenLicense} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('legal:credits.groups.software')}>
        <RowGroup>
          {LIBRARIES.map(({ name, license }) => (
            <Row
              key={name}
              title={name}
              value={license.name}
              onPress={() => setOpenLicense({ title: name, text: license.text })}
            />
          ))}
        </RowGroup>
      </Section>
      {openLicense && (
        <Sheet title={openLicense.title} onClose={() => setOpenLicense(null)}>
          <Text variant="caption" tone="secondary" accessibilityLanguage="en">
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  )
}
