export default {
  title: 'Système solaire',
  cardOverline: '3D interactive',
  sceneSummary:
    'Le Soleil et les huit planètes sur leurs orbites. Choisissez un astre dans la liste pour le découvrir.',
  scaleNote: 'Échelle non respectée',
  loading: 'Chargement des planètes… {{percent}}',
  unavailable:
    'La vue 3D n’a pas pu démarrer. Vous pouvez tout de même explorer chaque planète ci-dessous.',
  view: {
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    reset: 'Réinitialiser la vue',
    show: 'Afficher : {{name}}',
  },
  time: {
    speed: 'Vitesse',
    date: 'Date',
    now: 'Présent',
    paused: 'En pause',
    pause: 'Mettre en pause',
    play: 'Reprendre',
  },
  kinds: {
    star: 'Étoile',
    rocky: 'Monde rocheux',
    gasGiant: 'Géante gazeuse',
    iceGiant: 'Géante de glaces',
  },
  positions: {
    sun: 'Naine jaune',
    mercury: '1ʳᵉ planète',
    venus: '2ᵉ planète',
    earth: '3ᵉ planète',
    mars: '4ᵉ planète',
    jupiter: '5ᵉ planète',
    saturn: '6ᵉ planète',
    uranus: '7ᵉ planète',
    neptune: '8ᵉ planète',
  },
  descriptions: {
    sun: 'Notre étoile réunit 99,8 % de la masse du Système solaire et nous entraîne autour de la Voie lactée. Ne la regardez jamais sans filtre solaire.',
    mercury:
      'La plus petite et la plus rapide des planètes. Presque sans atmosphère, elle passe de 430 °C le jour à −180 °C la nuit.',
    venus:
      'La planète la plus chaude, à 465 °C, tourne à l’envers. Vous voyez ici la surface volcanique que cachent ses nuages acides.',
    earth:
      'Le seul monde connu qui abrite la vie. Les océans en couvrent 71 %, et une grande Lune stabilise l’inclinaison qui fait nos saisons.',
    mars: 'Un désert froid, rouge de rouille, où coulaient jadis des rivières. Son Olympus Mons est deux fois et demie plus haut que l’Everest.',
    jupiter:
      'Plus de deux fois la masse de toutes les autres planètes réunies, et une tempête aussi large que la Terre : la Grande Tache rouge.',
    saturn:
      'Moins dense que l’eau, et entourée d’anneaux de glace larges de 270 000 km, mais souvent épais d’une dizaine de mètres seulement.',
    uranus:
      'Couchée sur le côté : chaque pôle connaît 42 ans de jour, puis 42 ans de nuit. Le méthane lui donne sa pâle couleur bleu-vert.',
    neptune:
      'La planète la plus lointaine a été trouvée par le calcul avant d’être repérée dans le ciel. Ses vents atteignent 2 000 km/h.',
  },
  detail: {
    expand: 'Agrandir la fiche',
    radius: 'Rayon',
    mass: 'Masse',
    dayLength: 'Durée du jour',
    rotation: 'Rotation',
    orbitalPeriod: 'Période orbitale',
    moons: 'Lunes connues',
    asOf: 'Décompte de {{date}}',
    earthDistance: 'Distance actuelle à la Terre',
    sunDistance: 'Distance actuelle au Soleil',
    lightTime: 'Trajet de la lumière',
    relatedArticles: 'Articles liés',
    galacticOrbit: 'Un tour de la Voie lactée',
  },
  tonight: {
    visible: 'Visible cette nuit, {{start}}–{{end}}',
    notVisible: 'Invisible cette nuit',
    ended: 'Hors de vue depuis {{end}}',
    best: 'Au mieux à {{time}} {{direction}}',
    equipment: {
      eyes: 'À l’œil nu',
      binoculars: 'Jumelles',
      telescope: 'Télescope',
    },
    question: 'Est-elle visible cette nuit ?',
    setLocation: 'Indiquez votre position pour le savoir',
  },
  units: {
    km: '{{value}} km',
    kg: '{{value}} kg',
    millionKm: '{{value}} millions de km',
    earthMasses: '{{value}} fois celle de la Terre',
    days: '{{value}} jours',
    years: '{{value}} ans',
    millionYears: '{{value}} millions d’années',
    minutesSeconds: '{{minutes}} min {{seconds}} s',
  },
}
