export default {
  title: 'Estación espacial',
  live: 'En directo',
  mapLabel:
    'Mapamundi con la posición de la estación y su trayectoria de los 45 minutos anteriores y siguientes',
  legend: {
    past: 'Últimos 45 min',
    future: 'Próximos 45 min',
    you: 'Tú',
  },
  altitude: 'Altitud',
  speed: 'Velocidad',
  unavailable: {
    title: 'Posición no disponible',
    expired:
      'Los datos de la órbita son demasiado antiguos para situar la estación. Volverá en cuanto podamos descargar una órbita más reciente.',
  },
  passes: 'Pasos visibles',
  prompt: 'La estación se ve fácilmente a simple vista. Te diremos cuándo y dónde mirar.',
  today: 'Hoy',
  tomorrow: 'Mañana',
  visibleNow: 'Visible ahora',
  brightness: {
    veryBright: 'Muy brillante',
    bright: 'Brillante',
    faint: 'Poco brillante',
  },
  description: 'Aparece {{start}}, {{height}} y desaparece {{end}}.',
  heights: {
    low: 'se mantiene baja en el cielo',
    middle: 'sube bastante sobre el horizonte',
    high: 'pasa alta en el cielo',
    overhead: 'pasa casi por el cenit',
  },
  figures: '{{altitude}}° de altura · {{duration}}',
  tip: 'Busca una luz brillante y fija que se desliza por el cielo. A diferencia de un avión, no parpadea.',
  localTimes: 'Horas locales de {{name}}.',
  noPass: {
    title: 'Ningún paso visible esta semana',
    lighting:
      'La estación solo se ve cuando el Sol la ilumina y tu cielo está oscuro. Los pasos visibles llegan por rachas, cada pocas semanas.',
    latitude: 'Tan cerca del polo, la estación nunca sube lo suficiente para verse.',
  },
  aurora: {
    prompt: 'Dinos dónde estás y te diremos cuándo puede verse una aurora.',
    visibleTitle: 'Puede verse una aurora desde {{name}}',
    brightTitle: 'Demasiada luz para ver auroras en {{name}}',
    quietTitle: 'Sin aviso de auroras para {{name}}',
    horizons: {
      n: 'el horizonte norte',
      s: 'el horizonte sur',
    },
    darkNow: 'Ya es de noche. Aléjate de las luces y mira hacia {{direction}}.',
    darkLater:
      'Ahora hay demasiada luz. Si la tormenta continúa, mira hacia {{direction}} al oscurecer ({{time}}).',
    neverDark:
      'La tormenta es lo bastante fuerte, pero tu cielo no se oscurecerá lo suficiente esta noche.',
    quiet: {
      middle: 'En tu latitud, las mejores posibilidades empiezan en Kp {{requiredKp}}.',
      low: 'Tan lejos de los polos, las auroras solo aparecen en tormentas excepcionales.',
      high: 'Tan cerca del polo, una noche oscura y despejada puede traer auroras incluso sin tormenta.',
    },
  },
  tile: {
    nextPass: 'Próximo paso visible · {{figures}}',
    noLocation: 'Descubre cuándo pasa sobre ti',
  },
  period: 'Una órbita',
}
