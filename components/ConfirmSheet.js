import { useTranslation } from 'react-i18next'

import Button from './Button.js'
import Sheet from './Sheet.js'
import Text from './Text.js'

// Drawn by the app, because night mode cannot tint a native alert.
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation()
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text tone="secondary" className="mb-1">
        {message}
      </Text>
      {children}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('common:cancel')} onPress={onCancel} />
    </Sheet>
  )
}
