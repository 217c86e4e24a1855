export default {
  title: 'Ubicación',
  set: 'Elegir ubicación',
  change: 'Cambiar la ubicación: {{name}}',
  remove: 'Quitar esta ubicación',
  promptTitle: '¿Desde dónde observas?',
  purpose: 'Se usa para el cielo de esta noche, los pasos de la estación y las auroras.',
  privacy: 'Tu ubicación se queda en este dispositivo.',
  sources: {
    device: 'Según este dispositivo',
    manual: 'Elegida por ti',
  },
  useDevice: 'Usar mi ubicación',
  locating: 'Buscando tu ubicación…',
  openSettings: 'Ajustes',
  deviceErrors: {
    denied:
      'El acceso a la ubicación está desactivado. Escribe tus coordenadas o elige una ciudad.',
    unavailable:
      'No te hemos encontrado. Comprueba que la localización esté activada o elige una ciudad.',
    timeout: 'Ha tardado demasiado. Prueba cerca de una ventana o elige una ciudad.',
  },
  chooseManually: 'Escribir ciudad o coordenadas',
  method: 'Cómo indicar tu ubicación',
  methods: {
    city: 'Ciudad',
    coordinates: 'Coordenadas',
  },
  searchCity: 'Buscar una ciudad',
  searchHint: 'Funciona sin conexión. Basta con la ciudad más cercana.',
  noCity:
    'No hay ninguna ciudad con ese nombre. Prueba con otra cercana más grande o escribe las coordenadas.',
  example: 'p. ej., {{example}}',
  pasteHint: 'Puedes pegar las dos coordenadas de un mapa en cualquiera de los campos.',
  useCoordinates: 'Usar estas coordenadas',
  latitude: {
    label: 'Latitud',
    hemisphere: 'Norte o sur',
    errors: {
      empty: 'Escribe una latitud.',
      invalid: 'Escribe la latitud en grados, por ejemplo {{example}}.',
      outOfRange: 'La latitud llega hasta 90° norte o sur.',
      wrongAxis: 'Una latitud es norte o sur. Esto parece una longitud.',
      conflictingSign: 'El signo y la letra se contradicen: menos significa sur. Deja solo uno.',
    },
  },
  longitude: {
    label: 'Longitud',
    hemisphere: 'Este u oeste',
    errors: {
      empty: 'Escribe una longitud.',
      invalid: 'Escribe la longitud en grados, por ejemplo {{example}}.',
      outOfRange: 'La longitud llega hasta 180° este u oeste.',
      wrongAxis: 'Una longitud es este u oeste. Esto parece una latitud.',
      conflictingSign: 'El signo y la letra se contradicen: menos significa oeste. Deja solo uno.',
    },
  },
  current: 'Ubicación guardada',
}
