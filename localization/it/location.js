export default {
  title: 'Posizione',
  set: 'Imposta la posizione',
  change: 'Cambia posizione: {{name}}',
  remove: 'Rimuovi questa posizione',
  promptTitle: 'Da dove osservi?',
  purpose: 'Serve per il cielo di stasera, i passaggi della stazione e le aurore.',
  privacy: 'La tua posizione resta su questo dispositivo.',
  sources: {
    device: 'Da questo dispositivo',
    manual: 'Scelta da te',
  },
  useDevice: 'Usa la mia posizione',
  locating: 'Ricerca della posizione…',
  openSettings: 'Impostazioni',
  deviceErrors: {
    denied: 'L’accesso alla posizione è disattivato. Inserisci le coordinate o scegli una città.',
    unavailable:
      'Posizione non trovata. Controlla che la localizzazione sia attiva o scegli una città.',
    timeout: 'La ricerca è durata troppo. Riprova vicino a una finestra o scegli una città.',
  },
  chooseManually: 'Inserisci città o coordinate',
  method: 'Come inserire la posizione',
  methods: {
    city: 'Città',
    coordinates: 'Coordinate',
  },
  searchCity: 'Cerca una città',
  searchHint: 'Funziona offline. Basta la città più vicina.',
  noCity:
    'Nessuna città con questo nome. Prova con una città vicina più grande o inserisci le coordinate.',
  example: 'es. {{example}}',
  pasteHint: 'Puoi incollare entrambe le coordinate da una mappa in uno dei campi.',
  useCoordinates: 'Usa queste coordinate',
  latitude: {
    label: 'Latitudine',
    hemisphere: 'Nord o sud',
    errors: {
      empty: 'Inserisci una latitudine.',
      invalid: 'Inserisci la latitudine in gradi, ad esempio {{example}}.',
      outOfRange: 'La latitudine arriva a 90° nord o sud.',
      wrongAxis: 'Una latitudine è nord o sud. Questa sembra una longitudine.',
      conflictingSign:
        'Il segno e la lettera si contraddicono: meno significa sud. Tienine solo uno.',
    },
  },
  longitude: {
    label: 'Longitudine',
    hemisphere: 'Est o ovest',
    errors: {
      empty: 'Inserisci una longitudine.',
      invalid: 'Inserisci la longitudine in gradi, ad esempio {{example}}.',
      outOfRange: 'La longitudine arriva a 180° est o ovest.',
      wrongAxis: 'Una longitudine è est o ovest. Questa sembra una latitudine.',
      conflictingSign:
        'Il segno e la lettera si contraddicono: meno significa ovest. Tienine solo uno.',
    },
  },
  current: 'Posizione salvata',
}
