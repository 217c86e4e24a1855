import { getYearlySavingPercent } from '../../domain/products.js'

const buildProducts = (monthlyAmount, yearlyAmount) => [
  { id: 'pro_monthly', priceAmount: monthlyAmount },
  { id: 'pro_yearly', priceAmount: yearlyAmount },
]

test('getYearlySavingPercent rounds down', () => {
  expect(getYearlySavingPercent(buildProducts(2.99, 17.99))).toBe(49)
})

test('getYearlySavingPercent is 0 when a year costs more than 12 months', () => {
  expect(getYearlySavingPercent(buildProducts(1, 15))).toBe(0)
})

test('getYearlySavingPercent is 0 without the monthly product', () => {
  expect(getYearlySavingPercent(buildProducts(2.99, 17.99).slice(1))).toBe(0)
})
