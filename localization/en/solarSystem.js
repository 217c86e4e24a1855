export default {
  title: 'Solar System',
  cardOverline: 'Interactive 3D',
  sceneSummary:
    'The Sun and the eight planets on their orbits. Choose one from the list to read about it.',
  scaleNote: 'Sizes and distances are not to scale',
  loading: 'Loading the planets… {{percent}}',
  unavailable: 'The 3D view couldn’t start. You can still explore every planet below.',
  view: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    reset: 'Reset the view',
    show: 'Show {{name}}',
  },
  time: {
    speed: 'Speed',
    date: 'Date',
    now: 'Now',
    paused: 'Paused',
    pause: 'Pause',
    play: 'Play',
  },
  kinds: {
    star: 'Star',
    rocky: 'Rocky world',
    gasGiant: 'Gas giant',
    iceGiant: 'Ice giant',
  },
  positions: {
    sun: 'Yellow dwarf',
    mercury: '1st planet',
    venus: '2nd planet',
    earth: '3rd planet',
    mars: '4th planet',
    jupiter: '5th planet',
    saturn: '6th planet',
    uranus: '7th planet',
    neptune: '8th planet',
  },
  descriptions: {
    sun: 'Our star holds 99.8% of the Solar System’s mass and carries us all around the Milky Way. Never look at it without a solar filter.',
    mercury:
      'The smallest and fastest planet. With almost no air, it swings from 430 °C by day to −180 °C at night.',
    venus:
      'The hottest planet, at 465 °C, and it spins backwards. Here you see the volcanic surface that its acid clouds hide.',
    earth:
      'The only world known to have life. Oceans cover 71% of it, and a large Moon steadies the tilt that gives us seasons.',
    mars: 'A cold desert, red with rust, where rivers once ran. Its Olympus Mons is two and a half times as high as Everest.',
    jupiter:
      'More than twice as massive as all the other planets together, with a storm as wide as Earth: the Great Red Spot.',
    saturn:
      'Less dense than water, and circled by rings of ice 270,000 km across but mostly only about 10 metres thick.',
    uranus:
      'Tipped on its side, so each pole has 42 years of daylight and then 42 of night. Methane gives it its pale blue-green colour.',
    neptune:
      'The farthest planet was found by calculation before anyone recognised it in the sky. Its winds reach 2,000 km/h.',
  },
  detail: {
    expand: 'Expand the details',
    radius: 'Radius',
    mass: 'Mass',
    dayLength: 'Day length',
    rotation: 'Rotation',
    orbitalPeriod: 'Orbital period',
    moons: 'Known moons',
    asOf: 'As of {{date}}',
    earthDistance: 'Distance from Earth now',
    sunDistance: 'Distance from the Sun now',
    lightTime: 'Light travel time',
    relatedArticles: 'Related articles',
    galacticOrbit: 'One orbit of the Milky Way',
  },
  tonight: {
    visible: 'Visible tonight, {{start}}–{{end}}',
    notVisible: 'Not visible tonight',
    ended: 'Out of view since {{end}}',
    best: 'Best at {{time}} {{direction}}',
    equipment: {
      eyes: 'Naked eye',
      binoculars: 'Binoculars',
      telescope: 'Telescope',
    },
    question: 'Is it visible tonight?',
    setLocation: 'Set your location to find out',
  },
  units: {
    km: '{{value}} km',
    kg: '{{value}} kg',
    millionKm: '{{value}} million km',
    earthMasses: '{{value}} times Earth’s',
    days: '{{value}} days',
    years: '{{value}} years',
    millionYears: '{{value}} million years',
    minutesSeconds: '{{minutes}} min {{seconds}} s',
  },
}
