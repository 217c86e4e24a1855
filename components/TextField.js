import Field from './Field.js'
import Input from './Input.js'

export default function TextField({ label, error, hint, className, ...inputProps }) {
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <Input label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  )
}
