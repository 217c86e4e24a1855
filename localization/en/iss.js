export default {
  title: 'Space station',
  live: 'Live',
  mapLabel: 'World map with the station’s position and its path over the last and next 45 minutes',
  legend: {
    past: 'Last 45 min',
    future: 'Next 45 min',
    you: 'You',
  },
  altitude: 'Altitude',
  speed: 'Speed',
  unavailable: {
    title: 'Position unavailable',
    expired:
      'The orbit data we have is too old to place the station accurately. It will be back as soon as we can download a newer orbit.',
  },
  passes: 'Visible passes',
  prompt: 'The station is easy to spot without a telescope. We’ll tell you when and where to look.',
  today: 'Today',
  tomorrow: 'Tomorrow',
  visibleNow: 'Visible now',
  brightness: {
    veryBright: 'Very bright',
    bright: 'Bright',
    faint: 'Less bright',
  },
  description: 'Appears {{start}}, {{height}} and fades {{end}}.',
  heights: {
    low: 'stays low in the sky',
    middle: 'climbs well clear of the horizon',
    high: 'passes high in the sky',
    overhead: 'passes almost overhead',
  },
  figures: '{{altitude}}° high · {{duration}}',
  tip: 'Look for a bright, steady light gliding across the sky. Unlike a plane, it doesn’t blink.',
  localTimes: 'Times are local to {{name}}.',
  noPass: {
    title: 'No visible pass this week',
    lighting:
      'The station only shows when it catches the Sun against your dark sky. Visible passes come in runs, a few weeks apart.',
    latitude: 'This close to the pole, the station never climbs high enough to be seen.',
  },
  aurora: {
    prompt: 'Tell us where you are and we’ll say when aurora may be visible.',
    visibleTitle: 'Aurora may be visible from {{name}}',
    brightTitle: 'Too bright for aurora in {{name}}',
    quietTitle: 'No aurora alert for {{name}}',
    horizons: {
      n: 'the northern horizon',
      s: 'the southern horizon',
    },
    darkNow: 'It’s dark now. Get away from lights and face {{direction}}.',
    darkLater:
      'The sky is too bright right now. If the storm lasts, face {{direction}} after {{time}}.',
    neverDark: 'The storm is strong enough, but your sky won’t get dark enough tonight.',
    quiet: {
      middle: 'At your latitude, the best chances start at Kp {{requiredKp}}.',
      low: 'Aurora reaches this far from the poles only in the rarest storms.',
      high: 'This close to the pole, a dark, clear night can bring aurora even without a storm.',
    },
  },
  tile: {
    nextPass: 'Next visible pass · {{figures}}',
    noLocation: 'Find out when it passes over you',
  },
  period: 'One orbit',
}
