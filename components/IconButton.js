import Icon from './Icon.js'
import Touchable from './Touchable.js'

/** A 44 pt round button. `label` is its accessible name; `isPlain` removes the outline. */
export default function IconButton({ icon, label, tone, isPlain = false, disabled, ...props }) {
  const surface = isPlain ? '' : 'border border-divider bg-background/60'
  const opacity = disabled ? 'opacity-30' : ''
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      pressedScale={0.9}
      className={`size-11 items-center justify-center rounded-full ${surface} ${opacity}`}
      {...props}
    >
      <Icon name={icon} size={21} tone={tone} />
    </Touchable>
  )
}
