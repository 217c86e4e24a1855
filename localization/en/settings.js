export default {
  title: 'Settings',
  language: 'Language',
  nightModes: {
    off: 'Off',
    on: 'On',
    auto: 'Automatic',
  },
  nightModeHint: 'Red on black keeps your eyes adapted to the dark.',
  autoBySun: 'On from sunset to sunrise at your location.',
  autoByClock: 'On from 7 in the evening to 7 in the morning. Set a location to follow the Sun.',
}
