import {
  createCoordinateInputs,
  readCoordinateInput,
  readCoordinateInputs,
  setInputSign,
  setInputText,
} from '../../../domain/location/coordinateInput.js'

const EMPTY_INPUTS = createCoordinateInputs(null)

test('readCoordinateInput applies sign to text that has no direction', () => {
  expect(readCoordinateInput({ text: '33,87', sign: -1 }, 'latitude')).toEqual({
    degrees: -33.87,
    sign: -1,
  })
})

test('readCoordinateInput prefers the direction in the text to sign', () => {
  expect(readCoordinateInput({ text: '12 N', sign: -1 }, 'latitude')).toEqual({
    degrees: 12,
    sign: 1,
  })
})

test('setInputSign removes the direction from the text', () => {
  expect(setInputSign({ text: '-3.7', sign: 1 }, 'longitude', 1)).toEqual({ text: '3.7', sign: 1 })
})

test.each(['latitude', 'longitude'])('a pair pasted into %s fills both inputs', (axis) => {
  expect(setInputText(EMPTY_INPUTS, axis, '-33.87, 151.21')).toEqual({
    latitude: { text: '33.87', sign: -1 },
    longitude: { text: '151.21', sign: 1 },
  })
})

test('a pair typed one character at a time is read whole', () => {
  const inputs = [...'41.9, 12.5'].reduce(
    (current, character) => setInputText(current, 'latitude', current.latitude.text + character),
    EMPTY_INPUTS
  )
  expect(readCoordinateInputs(inputs)).toEqual({ latitude: 41.9, longitude: 12.5 })
})

test('readCoordinateInputs returns null when one input is empty', () => {
  expect(readCoordinateInputs(setInputText(EMPTY_INPUTS, 'latitude', '41,9'))).toBeNull()
})

test.each([
  ['48.85', '2,35,'],
  ['41, 9', '12,5'],
])(
  'readCoordinateInputs returns null for latitude "%s" and longitude "%s"',
  (latitude, longitude) => {
    const inputs = {
      latitude: { text: latitude, sign: 1 },
      longitude: { text: longitude, sign: 1 },
    }
    expect(readCoordinateInputs(inputs)).toBeNull()
  }
)

test('readCoordinateInputs reads a pair in longitude when latitude has only whitespace', () => {
  const inputs = { latitude: { text: ' ', sign: 1 }, longitude: { text: '41.9, 12.5', sign: 1 } }
  expect(readCoordinateInputs(inputs)).toEqual({ latitude: 41.9, longitude: 12.5 })
})
