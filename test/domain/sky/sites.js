export const ROME = { latitude: 41.9, longitude: 12.5, timeZone: 'Europe/Rome' }
export const PARIS = { latitude: 48.86, longitude: 2.35, timeZone: 'Europe/Paris' }
export const LONDON = { latitude: 51.51, longitude: -0.13, timeZone: 'Europe/London' }
export const TROMSO = { latitude: 69.65, longitude: 18.96, timeZone: 'Europe/Oslo' }
export const SYDNEY = { latitude: -33.87, longitude: 151.21, timeZone: 'Australia/Sydney' }
export const KIRITIMATI = { latitude: 1.87, longitude: -157.43, timeZone: 'Pacific/Kiritimati' }
export const SOUTH_POLE = { latitude: -90, longitude: 0, timeZone: 'Antarctica/McMurdo' }
