import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Backdrop from '../../components/Backdrop.js'
import Button from '../../components/Button.js'
import { COVERS } from '../../components/covers.js'
import ManageSubscriptionRow from '../../components/ManageSubscriptionRow.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import StateMessage from '../../components/StateMessage.js'
import { isSubscription } from '../../domain/products.js'
import { useIsVisible } from '../../state/appState.js'
import { useEntitlement } from '../../state/entitlement.js'
import Benefits from './Benefits.js'
import Offer from './Offer.js'
import PaywallFrame from './PaywallFrame.js'

export const WELCOME_DURATION_MS = 2000

// Closing the Paywall continues to the item that opened it (state/access.js).
function Welcome({ onClose }) {
  const { t } = useTranslation()
  const isVisible = useIsVisible()

  useEffect(() => {
    if (!isVisible) return
    const timer = setTimeout(onClose, WELCOME_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isVisible, onClose])

  return (
    <Screen isModal backdrop={<Backdrop source={COVERS.galaxies} />}>
      <StateMessage
        icon="sparkles"
        tone="warning"
        title={t('paywall:welcome.title')}
        message={t('paywall:welcome.message')}
        action={{ label: t('common:continue'), onPress: () => onClose() }}
      />
    </Screen>
  )
}

function Membership({ productId, onClose }) {
  const { t } = useTranslation()
  return (
    <PaywallFrame
      subtitle={t('paywall:member')}
      footer={<Button label={t('common:done')} onPress={() => onClose()} />}
    >
      <Benefits />
      <RowGroup>
        <Row
          icon="sparkles-outline"
          title={t('paywall:currentPlan')}
          value={t(`paywall:products.${productId}.name`)}
        />
        {isSubscription(productId) && <ManageSubscriptionRow />}
      </RowGroup>
    </PaywallFrame>
  )
}

export default function PaywallScreen({ navigation }) {
  const { isPro, entitlement } = useEntitlement()
  const [wasProWhenOpened] = useState(isPro)
  if (!isPro) return <Offer />
  if (!wasProWhenOpened) return <Welcome onClose={navigation.goBack} />
  return <Membership productId={entitlement.productId} onClose={navigation.goBack} />
}
