import { useTranslation } from 'react-i18next'
import { FlatList, useWindowDimensions, View } from 'react-native'

import { COVERS } from '../../components/covers.js'
import Icon from '../../components/Icon.js'
import Photo from '../../components/Photo.js'
import Scrim from '../../components/Scrim.js'
import Text from '../../components/Text.js'
import { SCREEN_MARGIN } from '../../components/theme.js'
import Touchable from '../../components/Touchable.js'
import { CATEGORIES } from '../../domain/learn/taxonomy.js'

const TILE_WIDTH = 128

export default function CategoryPicker({ value, onChange }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()

  function renderCategory({ item: category }) {
    const isSelected = category === value
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(category)}
        className={`min-h-[116px] grow overflow-hidden rounded-card border-2 ${isSelected ? 'border-accent-text' : 'border-raised'}`}
        style={{ width: TILE_WIDTH * Math.max(1, fontScale) }}
      >
        <Photo source={COVERS[category]} />
        <Scrim opacities={[0, 0.35, 0.9]} />
        <View className="grow justify-end p-2.5">
          <Text variant="strong">{t(`common:categories.${category}`)}</Text>
        </View>
        {isSelected && (
          <View className="absolute right-2 top-2 rounded-full bg-background">
            <Icon name="checkmark-circle" size={22} tone="accentText" />
          </View>
        )}
      </Touchable>
    )
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('quiz:chooseCategory')}
      showsHorizontalScrollIndicator={false}
      data={CATEGORIES}
      initialNumToRender={4}
      extraData={value}
      renderItem={renderCategory}
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
    />
  )
}
