import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { readCoordinateInput, setInputSign } from '../../domain/location/coordinateInput.js'
import { AXIS_COMPASS_POINTS } from '../../domain/sky/coordinates.js'
import { useLocale } from '../../state/language.js'
import Field from '../Field.js'
import Input from '../Input.js'
import SegmentedControl from '../SegmentedControl.js'

const EXAMPLE_DEGREES = { latitude: 41.9, longitude: 12.5 }

/** `input` is `{ text, sign }`. The hemisphere control stands in for the keypad's missing minus key. */
export default function CoordinateField({ axis, input, showsError, onChangeText, onChange }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const { errorCode, sign } = readCoordinateInput(input, axis)
  const example = formatNumber(EXAMPLE_DEGREES[axis], 1)
  const error = showsError && errorCode && t(`location:${axis}.errors.${errorCode}`, { example })
  const label = t(`location:${axis}.label`)

  return (
    <Field label={label} error={error}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            label={label}
            value={input.text}
            onChangeText={onChangeText}
            placeholder={t('location:example', { example })}
            keyboardType="decimal-pad"
            autoCorrect={false}
            hasError={Boolean(error)}
          />
        </View>
        <SegmentedControl
          label={t(`location:${axis}.hemisphere`)}
          value={sign}
          onChange={(nextSign) => onChange(setInputSign(input, axis, nextSign))}
          options={AXIS_COMPASS_POINTS[axis].map((compassPoint, index) => ({
            value: index === 0 ? 1 : -1,
            label: t(`common:compassLetters.${compassPoint}`),
          }))}
        />
      </View>
    </Field>
  )
}
