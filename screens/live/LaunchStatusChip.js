import { useTranslation } from 'react-i18next'

import Chip from '../../components/Chip.js'

const STYLES_BY_STATUS = {
  go: { tone: 'accentText', icon: 'checkmark-circle' },
  inFlight: { tone: 'accentText', icon: 'rocket' },
  hold: { tone: 'warning', icon: 'pause-circle' },
  toBeConfirmed: { tone: 'secondary' },
  toBeDetermined: { tone: 'secondary' },
}

export default function LaunchStatusChip({ status }) {
  const { t } = useTranslation()
  return <Chip label={t(`live:launches.statuses.${status}`)} {...STYLES_BY_STATUS[status]} />
}
