import { useTranslation } from 'react-i18next'

import Chip from './Chip.js'

export default function ProChip() {
  const { t } = useTranslation()
  return <Chip tone="warning" icon="lock-closed" label={t('common:pro')} />
}
