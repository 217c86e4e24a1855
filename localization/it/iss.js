export default {
  title: 'Stazione spaziale',
  live: 'In diretta',
  mapLabel:
    'Mappa del mondo con la posizione della stazione e il percorso dei 45 minuti precedenti e successivi',
  legend: {
    past: 'Ultimi 45 min',
    future: 'Prossimi 45 min',
    you: 'Tu',
  },
  altitude: 'Altitudine',
  speed: 'Velocità',
  unavailable: {
    title: 'Posizione non disponibile',
    expired:
      'I dati dell’orbita sono troppo vecchi per localizzare la stazione. Tornerà appena potremo scaricare un’orbita più recente.',
  },
  passes: 'Passaggi visibili',
  prompt: 'La stazione si vede facilmente a occhio nudo. Ti diremo quando e dove guardare.',
  today: 'Oggi',
  tomorrow: 'Domani',
  visibleNow: 'Visibile ora',
  brightness: {
    veryBright: 'Molto luminosa',
    bright: 'Luminosa',
    faint: 'Poco luminosa',
  },
  description: 'Appare {{start}}, {{height}} e scompare {{end}}.',
  heights: {
    low: 'resta bassa nel cielo',
    middle: 'sale ben sopra l’orizzonte',
    high: 'passa alta nel cielo',
    overhead: 'passa quasi allo zenit',
  },
  figures: '{{altitude}}° di altezza · {{duration}}',
  tip: 'Cerca una luce brillante e fissa che scivola nel cielo. A differenza di un aereo, non lampeggia.',
  localTimes: 'Orari locali: {{name}}.',
  noPass: {
    title: 'Nessun passaggio visibile questa settimana',
    lighting:
      'La stazione si vede solo quando il Sole la illumina e il tuo cielo è buio. I passaggi visibili tornano a serie, a qualche settimana di distanza.',
    latitude: 'Così vicino al polo, la stazione non sale mai abbastanza per essere vista.',
  },
  aurora: {
    prompt: 'Dicci dove sei e ti diremo quando l’aurora potrebbe essere visibile.',
    visibleTitle: '{{name}}: l’aurora potrebbe essere visibile',
    brightTitle: '{{name}}: cielo troppo chiaro per l’aurora',
    quietTitle: '{{name}}: nessun avviso di aurora',
    horizons: {
      n: 'l’orizzonte nord',
      s: 'l’orizzonte sud',
    },
    darkNow: 'È buio. Allontanati dalle luci e guarda verso {{direction}}.',
    darkLater:
      'Ora il cielo è troppo chiaro. Se la tempesta continua, guarda verso {{direction}} quando fa buio ({{time}}).',
    neverDark: 'La tempesta è abbastanza forte, ma stanotte il tuo cielo non sarà abbastanza buio.',
    quiet: {
      middle: 'Alla tua latitudine, le probabilità migliori iniziano da Kp {{requiredKp}}.',
      low: 'Così lontano dai poli, l’aurora compare solo nelle tempeste eccezionali.',
      high: 'Così vicino al polo, una notte buia e serena può regalare l’aurora anche senza tempesta.',
    },
  },
  tile: {
    nextPass: 'Prossimo passaggio visibile · {{figures}}',
    noLocation: 'Scopri quando passa sopra di te',
  },
  period: 'Un’orbita',
}
