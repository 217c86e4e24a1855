import { Text as NativeText } from 'react-native'

const VARIANT_CLASSES = {
  hero: 'text-hero font-bold',
  display: 'text-display font-display',
  value: 'text-value font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-semibold',
  article: 'text-article',
  body: 'text-body',
  strong: 'text-body font-semibold',
  caption: 'text-caption',
  label: 'text-label font-semibold uppercase tracking-[0.9px]',
}

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accentText: 'text-accent-text',
  onAccent: 'text-on-accent',
  warning: 'text-warning',
  error: 'text-error',
}

// Text that is already large grows less, so that a 200% font scale keeps its words whole.
const MAX_FONT_SCALES = { hero: 1.2, display: 1.3, value: 1.4, title: 1.5, label: 1.6 }

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] }

export default function Text({
  variant = 'body',
  tone = variant === 'label' ? 'muted' : 'primary',
  isNumeric = false,
  className = '',
  style,
  ...props
}) {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={isNumeric ? [TABULAR_FIGURES, style] : style}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
    />
  )
}
