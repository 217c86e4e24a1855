import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../../components/Button.js'
import Notice from '../../components/Notice.js'
import Text from '../../components/Text.js'
import { useRestore } from '../../components/useRestore.js'
import { useEntitlement } from '../../state/entitlement.js'
import Benefits from './Benefits.js'
import PaywallFrame from './PaywallFrame.js'
import ProductPicker from './ProductPicker.js'
import { useProducts } from './useProducts.js'

function getPurchaseNotice(t, status, hasPendingPurchase) {
  if (status === 'failed') return { tone: 'error', message: t('paywall:failed') }
  if (status === 'pending' || hasPendingPurchase) {
    return { icon: 'hourglass-outline', message: t('paywall:pending') }
  }
  return null
}

function getPurchaseLabel(t, status) {
  if (status === 'purchasing') return t('paywall:purchasing')
  return status === 'failed' ? t('common:retry') : t('paywall:purchase')
}

export default function Offer() {
  const { t } = useTranslation()
  const { purchasePro, hasPendingPurchase } = useEntitlement()
  const { products, hasFailed, reload } = useProducts()
  const restoration = useRestore()
  const [selectedId, setSelectedId] = useState(null)
  // `idle`, `purchasing` or the outcome of the last purchase.
  const [status, setStatus] = useState('idle')

  const product = products?.find(({ id }) => id === selectedId) ?? products?.[0]
  const isBusy = status === 'purchasing' || restoration.isRestoring
  const notice = restoration.notice ?? getPurchaseNotice(t, status, hasPendingPurchase)

  async function purchaseProduct() {
    restoration.clearNotice()
    setStatus('purchasing')
    setStatus(await purchasePro(product.id))
  }

  const restoreButton = (
    <Button
      variant="secondary"
      className="max-w-[220px]"
      label={t('paywall:restore.action')}
      isBusy={restoration.isRestoring}
      disabled={status === 'purchasing'}
      onPress={restoration.restorePurchases}
    />
  )
  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {hasFailed ? (
        <>
          {!notice && <Notice icon="cloud-offline-outline" message={t('paywall:unavailable')} />}
          <Button label={t('common:retry')} onPress={reload} />
        </>
      ) : (
        <Button
          label={getPurchaseLabel(t, status)}
          isBusy={status === 'purchasing'}
          disabled={!product || restoration.isRestoring}
          onPress={purchaseProduct}
        />
      )}
      {product && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t(`paywall:products.${product.id}.terms`, { price: product.displayPrice })}
        </Text>
      )}
    </>
  )
  return (
    <PaywallFrame subtitle={t('paywall:tagline')} actions={restoreButton} footer={footer}>
      <Benefits />
      {!hasFailed && (
        <ProductPicker
          products={products}
          selectedId={product?.id}
          isDisabled={isBusy}
          onSelect={setSelectedId}
        />
      )}
      <Text variant="caption" tone="muted" className="text-center">
        {t('paywall:smallPrint')}
      </Text>
    </PaywallFrame>
  )
}
