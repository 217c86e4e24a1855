export default {
  title: 'Sistema solare',
  cardOverline: '3D interattivo',
  sceneSummary:
    'Il Sole e gli otto pianeti sulle loro orbite. Scegline uno dall’elenco per scoprirlo.',
  scaleNote: 'Il modello non è in scala',
  loading: 'Caricamento dei pianeti… {{percent}}',
  unavailable: 'La vista 3D non si è avviata. Puoi comunque esplorare ogni pianeta qui sotto.',
  view: {
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    reset: 'Ripristina la vista',
    show: 'Mostra: {{name}}',
  },
  time: {
    speed: 'Velocità',
    date: 'Data',
    now: 'Adesso',
    paused: 'In pausa',
    pause: 'Metti in pausa',
    play: 'Riprendi',
  },
  kinds: {
    star: 'Stella',
    rocky: 'Mondo roccioso',
    gasGiant: 'Gigante gassoso',
    iceGiant: 'Gigante ghiacciato',
  },
  positions: {
    sun: 'Nana gialla',
    mercury: '1º pianeta',
    venus: '2º pianeta',
    earth: '3º pianeta',
    mars: '4º pianeta',
    jupiter: '5º pianeta',
    saturn: '6º pianeta',
    uranus: '7º pianeta',
    neptune: '8º pianeta',
  },
  descriptions: {
    sun: 'La nostra stella racchiude il 99,8% della massa del Sistema solare e ci porta intorno alla Via Lattea. Non guardarla mai senza un filtro solare.',
    mercury:
      'Il pianeta più piccolo e veloce. Quasi privo di atmosfera, passa da 430 °C di giorno a −180 °C di notte.',
    venus:
      'Il pianeta più caldo, a 465 °C, ruota al contrario. Qui vedi la superficie vulcanica nascosta dalle sue nubi acide.',
    earth:
      'L’unico mondo noto a ospitare la vita. Gli oceani ne coprono il 71% e una grande Luna stabilizza l’inclinazione che ci dà le stagioni.',
    mars: 'Un deserto freddo, rosso di ruggine, dove un tempo scorrevano fiumi. Il suo Monte Olimpo è alto due volte e mezzo l’Everest.',
    jupiter:
      'Più del doppio della massa di tutti gli altri pianeti insieme, e una tempesta larga quanto la Terra: la Grande Macchia Rossa.',
    saturn:
      'Meno denso dell’acqua, è circondato da anelli di ghiaccio ampi 270.000 km ma per lo più spessi solo una decina di metri.',
    uranus:
      'Ruota coricato su un fianco: ogni polo ha 42 anni di giorno e poi 42 di notte. Il metano gli dà il suo tenue colore verde-azzurro.',
    neptune:
      'Il pianeta più lontano fu scoperto con i calcoli prima di essere riconosciuto in cielo. I suoi venti raggiungono i 2000 km/h.',
  },
  detail: {
    expand: 'Espandi la scheda',
    radius: 'Raggio',
    mass: 'Massa',
    dayLength: 'Durata del giorno',
    rotation: 'Rotazione',
    orbitalPeriod: 'Periodo orbitale',
    moons: 'Lune note',
    asOf: 'Dato di {{date}}',
    earthDistance: 'Distanza attuale dalla Terra',
    sunDistance: 'Distanza attuale dal Sole',
    lightTime: 'Tempo di viaggio della luce',
    relatedArticles: 'Articoli correlati',
    galacticOrbit: 'Un giro della Via Lattea',
  },
  tonight: {
    visible: 'Visibile stanotte, {{start}}–{{end}}',
    notVisible: 'Non visibile stanotte',
    ended: 'Non più visibile (fine: {{end}})',
    best: 'Ora migliore: {{time}}, {{direction}}',
    equipment: {
      eyes: 'A occhio nudo',
      binoculars: 'Binocolo',
      telescope: 'Telescopio',
    },
    question: 'È visibile stanotte?',
    setLocation: 'Imposta la tua posizione per scoprirlo',
  },
  units: {
    km: '{{value}} km',
    kg: '{{value}} kg',
    millionKm: '{{value}} milioni di km',
    earthMasses: '{{value}} volte quella terrestre',
    days: '{{value}} giorni',
    years: '{{value}} anni',
    millionYears: '{{value}} milioni di anni',
    minutesSeconds: '{{minutes}} min {{seconds}} s',
  },
}
