import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import FeedPlaceholder from '../../components/FeedPlaceholder.js'
import Notice from '../../components/Notice.js'
import ProChip from '../../components/ProChip.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import StateMessage from '../../components/StateMessage.js'
import { useDailyImageStatus } from '../../components/useDailyImageStatus.js'
import { apodSchema, FIRST_APOD_DATE } from '../../contracts/apod.js'
import { FREE_ARCHIVE_DAY_COUNT } from '../../domain/access.js'
import { useAccess } from '../../state/access.js'
import { useClock } from '../../state/clock.js'
import { useArchiveImage, useDailyImage } from '../../state/dailyImage.js'
import { addDays } from '../../utils/calendar.js'
import ArchiveBar from './ArchiveBar.js'
import DailyImageEntry from './DailyImageEntry.js'

function ImageContent({ image }) {
  const { t } = useTranslation()
  if (image.entry) return <DailyImageEntry entry={image.entry} imageUri={image.imageUri} />
  if (image.isLoading || !image.isUnpublished) {
    return <FeedPlaceholder feed={image} skeletonHeights={['aspect-[6/5]', 'h-12', 'h-48']} />
  }
  return (
    <StateMessage
      icon="telescope-outline"
      title={t('dailyImage:unpublishedTitle')}
      message={t('dailyImage:unpublishedMessage')}
      action={{ label: t('common:retry'), onPress: image.refresh }}
    />
  )
}

function LatestImage() {
  const { t } = useTranslation()
  const image = useDailyImage()
  const status = useDailyImageStatus()
  const canRetry = image.hasFailed && !image.isOffline
  return (
    <>
      {image.entry && status && (
        <Notice
          {...status}
          tone={image.hasFailed ? 'warning' : 'secondary'}
          action={canRetry && { label: t('common:retry'), onPress: image.refresh }}
        />
      )}
      <ImageContent image={image} />
    </>
  )
}

function ArchiveImage({ date }) {
  return <ImageContent image={useArchiveImage(date)} />
}

/** The date of a link may be malformed or out of range; the latest image is then shown. */
function parseArchiveDate(date, today) {
  const isValid = apodSchema.shape.date.safeParse(date).success
  return isValid && date >= FIRST_APOD_DATE && date < today ? date : null
}

export default function DailyImageScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { today } = useClock()
  const { isLocked } = useAccess()
  const latest = useDailyImage()
  const scrollRef = useRef(null)
  const isTodayMissing = latest.entry ? latest.entry.date < today : latest.isUnpublished
  const maxDate = isTodayMissing ? addDays(today, -1) : today
  const archiveDate = parseArchiveDate(route.params?.date, today)
  const isDateLocked = (date) => isLocked('archiveDate', { date, today })
  const openPaywall = () => navigation.navigate('Paywall')
  const archiveNote = t('dailyImage:archiveNote', { dayCount: FREE_ARCHIVE_DAY_COUNT })

  function showDate(date) {
    navigation.setParams({ date })
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }

  function renderContent() {
    if (!archiveDate) return <LatestImage />
    if (!isDateLocked(archiveDate)) return <ArchiveImage date={archiveDate} />
    return (
      <StateMessage
        icon="lock-closed-outline"
        tone="warning"
        title={t('dailyImage:archiveTitle')}
        message={archiveNote}
        action={{ label: t('dailyImage:seePro'), onPress: openPaywall }}
      />
    )
  }

  const hasProOffer =
    latest.entry && isDateLocked(FIRST_APOD_DATE) && !isDateLocked(archiveDate ?? today)
  return (
    <Screen
      title={t('dailyImage:title')}
      scrollRef={scrollRef}
      footer={
        <ArchiveBar
          date={archiveDate ?? latest.entry?.date ?? maxDate}
          maxDate={maxDate}
          onChangeDate={showDate}
        />
      }
    >
      {renderContent()}
      {hasProOffer && (
        <RowGroup className="mt-2">
          <Row
            title={t('dailyImage:archiveTitle')}
            subtitle={archiveNote}
            trailing={<ProChip />}
            onPress={openPaywall}
          />
        </RowGroup>
      )}
    </Screen>
  )
}
