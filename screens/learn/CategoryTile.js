import { useTranslation } from 'react-i18next'

import Card from '../../components/Card.js'
import { COVERS } from '../../components/covers.js'
import Photo from '../../components/Photo.js'
import ProgressBar from '../../components/ProgressBar.js'
import Scrim from '../../components/Scrim.js'
import Text from '../../components/Text.js'
import { useCategoryProgress } from './useCategoryProgress.js'

export default function CategoryTile({ category, onPress }) {
  const { t } = useTranslation()
  const { label, fraction } = useCategoryProgress(category)
  return (
    <Card
      isPadded={false}
      className="min-h-[152px] md:min-h-[200px] grow justify-end gap-1 p-3"
      onPress={onPress}
    >
      <Photo source={COVERS[category]} />
      <Scrim opacities={[0, 0.4, 0.92]} />
      <Text variant="heading">{t(`common:categories.${category}`)}</Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <ProgressBar fraction={fraction} className="mt-0.5" />
    </Card>
  )
}
