export default {
  title: 'Station spatiale',
  live: 'En direct',
  mapLabel:
    'Carte du monde avec la position de la station et sa trajectoire, 45 minutes avant et après',
  legend: {
    past: '45 min avant',
    future: '45 min après',
    you: 'Vous',
  },
  altitude: 'Altitude',
  speed: 'Vitesse',
  unavailable: {
    title: 'Position indisponible',
    expired:
      'Nos données d’orbite sont trop anciennes pour situer la station. Elle réapparaîtra dès que nous pourrons télécharger une orbite plus récente.',
  },
  passes: 'Passages visibles',
  prompt: 'La station se voit facilement à l’œil nu. Nous vous dirons quand et où regarder.',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  visibleNow: 'Visible maintenant',
  brightness: {
    veryBright: 'Très brillante',
    bright: 'Brillante',
    faint: 'Peu brillante',
  },
  description: 'Apparaît {{start}}, {{height}} et disparaît {{end}}.',
  heights: {
    low: 'reste basse dans le ciel',
    middle: 's’élève bien au-dessus de l’horizon',
    high: 'passe haut dans le ciel',
    overhead: 'passe presque au zénith',
  },
  figures: '{{altitude}}° de haut · {{duration}}',
  tip: 'Cherchez un point brillant qui glisse dans le ciel. Contrairement à un avion, il ne clignote pas.',
  localTimes: 'Heures locales : {{name}}.',
  noPass: {
    title: 'Aucun passage visible cette semaine',
    lighting:
      'La station n’est visible qu’éclairée par le Soleil dans un ciel sombre. Les passages visibles reviennent par séries, à quelques semaines d’intervalle.',
    latitude: 'Si près du pôle, la station ne monte jamais assez haut pour être vue.',
  },
  aurora: {
    prompt: 'Indiquez où vous êtes pour savoir quand une aurore peut être visible.',
    visibleTitle: '{{name}} : une aurore est peut-être visible',
    brightTitle: '{{name}} : ciel trop clair pour une aurore',
    quietTitle: '{{name}} : pas d’alerte aux aurores',
    horizons: {
      n: 'l’horizon nord',
      s: 'l’horizon sud',
    },
    darkNow: 'Il fait nuit. Éloignez-vous des lumières et regardez vers {{direction}}.',
    darkLater:
      'Le ciel est encore trop clair. Si la tempête dure, regardez vers {{direction}} après {{time}}.',
    neverDark: 'La tempête est assez forte, mais votre ciel ne sera pas assez sombre cette nuit.',
    quiet: {
      middle: 'À votre latitude, les meilleures chances commencent à Kp {{requiredKp}}.',
      low: 'Si loin des pôles, les aurores n’apparaissent que lors de tempêtes exceptionnelles.',
      high: 'Si près du pôle, une nuit noire et dégagée peut offrir des aurores même sans tempête.',
    },
  },
  tile: {
    nextPass: 'Prochain passage visible · {{figures}}',
    noLocation: 'Découvrez quand elle passe chez vous',
  },
  period: 'Une orbite',
}
