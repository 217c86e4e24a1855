import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Icon from '../../components/Icon.js'
import Skeleton from '../../components/Skeleton.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'
import { getYearlySavingPercent, PRODUCT_IDS, YEARLY_PRODUCT_ID } from '../../domain/products.js'
import { useLocale } from '../../state/language.js'

function ProductOption({ product, savingPercent, isSelected, ...props }) {
  const { t } = useTranslation()
  const { formatPercent } = useLocale()
  const surface = isSelected ? 'border-accent-text bg-accent-text/10' : 'border-divider bg-panel'
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.98}
      className={`min-h-16 flex-row items-center gap-3 rounded-card border px-4 py-2 ${surface}`}
      {...props}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'accentText' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="heading">{t(`paywall:products.${product.id}.name`)}</Text>
        {savingPercent > 0 && (
          <Text variant="caption" tone="accentText" className="font-semibold">
            {t('paywall:saving', { percent: formatPercent(savingPercent / 100) })}
          </Text>
        )}
      </View>
      <View className="max-w-[55%] items-end">
        <Text variant="heading" isNumeric>
          {product.displayPrice}
        </Text>
        <Text variant="caption" tone="secondary" className="text-right">
          {t(`paywall:products.${product.id}.period`)}
        </Text>
      </View>
    </Touchable>
  )
}

/** Shows placeholders while `products` is null. */
export default function ProductPicker({ products, selectedId, isDisabled, onSelect }) {
  const { t } = useTranslation()
  if (!products) {
    return (
      <View accessible role="progressbar" aria-label={t('paywall:loading')} className="gap-2">
        {PRODUCT_IDS.map((id) => (
          <Skeleton key={id} className="h-16 rounded-card" />
        ))}
      </View>
    )
  }
  return (
    <View role="radiogroup" aria-label={t('paywall:choosePlan')} className="gap-2">
      {products.map((product) => (
        <ProductOption
          key={product.id}
          product={product}
          savingPercent={product.id === YEARLY_PRODUCT_ID ? getYearlySavingPercent(products) : 0}
          isSelected={product.id === selectedId}
          disabled={isDisabled}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  )
}
