import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import earthImage from '../../assets/covers/home.jpg'
import Backdrop from '../../components/Backdrop.js'
import ChallengeCard from '../../components/ChallengeCard.js'
import ContinueReadingCard from '../../components/ContinueReadingCard.js'
import Deferred from '../../components/Deferred.js'
import FadeIn from '../../components/FadeIn.js'
import IconButton from '../../components/IconButton.js'
import NightModeButton from '../../components/NightModeButton.js'
import RankCard from '../../components/RankCard.js'
import Screen from '../../components/Screen.js'
import { useClock } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import DailyImageCard from './DailyImageCard.js'
import LiveStrip from './LiveStrip.js'
import TonightCard from './TonightCard.js'

const EARTH_ASPECT_RATIO = 1000 / 560

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation()
  const { today } = useClock()
  const { formatDate } = useLocale()
  const { width } = useWindowDimensions()
  const cards = [
    <RankCard key="rank" onPress={() => navigation.navigate('Progress')} />,
    <DailyImageCard key="image" />,
    <ChallengeCard key="challenge" />,
    <LiveStrip key="live" />,
    <Deferred key="tonight" skeletonHeight="h-[78px]">
      <TonightCard />
    </Deferred>,
    <ContinueReadingCard key="reading" />,
  ]
  return (
    <Screen
      isTopLevel
      title={t('home:title')}
      overline={formatDate(today, 'full')}
      backdrop={
        <Backdrop
          source={earthImage}
          height={width / EARTH_ASPECT_RATIO}
          opacities={[0.45, 0.15, 0.6]}
        />
      }
      actions={
        <>
          <NightModeButton />
          <IconButton
            icon="settings-outline"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {cards.map((card, index) => (
        <FadeIn key={card.key} index={index}>
          {card}
        </FadeIn>
      ))}
    </Screen>
  )
}
