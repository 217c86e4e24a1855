export function buildPlan(overrides) {
  return {
    id: 'plan-1',
    date: '2027-01-15',
    startTime: '21:00',
    site: 'Campo Felice',
    lat: 42.22,
    lon: 13.42,
    timeZone: 'Europe/Rome',
    targets: [],
    notes: '',
    createdAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
    ...overrides,
  }
}
