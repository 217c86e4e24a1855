import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Chip from '../../components/Chip.js'
import { COVERS } from '../../components/covers.js'
import Icon from '../../components/Icon.js'
import ManageSubscriptionRow from '../../components/ManageSubscriptionRow.js'
import Notice from '../../components/Notice.js'
import Photo from '../../components/Photo.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Scrim from '../../components/Scrim.js'
import Text from '../../components/Text.js'
import { useRestore } from '../../components/useRestore.js'
import { isSubscription } from '../../domain/products.js'
import { useEntitlement } from '../../state/entitlement.js'

export default function ProSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isPro, entitlement } = useEntitlement()
  const { restorePurchases, isRestoring, notice } = useRestore()
  return (
    <>
      <Card isPadded={false} onPress={() => navigation.navigate('Paywall')}>
        <Photo source={COVERS.galaxies} />
        <Scrim opacities={[0.45, 0.7, 0.9]} />
        <View className="min-h-[120px] flex-row items-end gap-3 p-4">
          <View className="flex-1 gap-0.5">
            <Text variant="title">{isPro ? t('paywall:title') : t('paywall:upgrade')}</Text>
            <Text variant="caption" tone="secondary">
              {isPro ? t('paywall:member') : t('paywall:upgradeHint')}
            </Text>
          </View>
          {isPro ? (
            <Chip tone="warning" label={t(`paywall:products.${entitlement.productId}.name`)} />
          ) : (
            <Icon name="arrow-forward-circle" size={32} tone="warning" />
          )}
        </View>
      </Card>
      <RowGroup>
        {isSubscription(entitlement.productId) && <ManageSubscriptionRow />}
        <Row
          icon="refresh-outline"
          title={isRestoring ? t('paywall:restore.busy') : t('paywall:restore.action')}
          disabled={isRestoring}
          onPress={restorePurchases}
        />
      </RowGroup>
      {notice && <Notice {...notice} />}
    </>
  )
}
