import { setInputText } from '../../domain/location/coordinateInput.js'
import CoordinateField from './CoordinateField.js'

/** The latitude and longitude fields. A pair pasted into either fills both. */
export default function CoordinateFields({ inputs, showsErrors, onChange }) {
  return Object.entries(inputs).map(([axis, input]) => (
    <CoordinateField
      key={axis}
      axis={axis}
      input={input}
      showsError={showsErrors}
      onChangeText={(text) => onChange(setInputText(inputs, axis, text))}
      onChange={(nextInput) => onChange({ ...inputs, [axis]: nextInput })}
    />
  ))
}
