export default {
  title: 'Ajustes',
  language: 'Idioma',
  nightModes: {
    off: 'Desactivado',
    on: 'Activado',
    auto: 'Automático',
  },
  nightModeHint: 'El rojo sobre negro mantiene tus ojos adaptados a la oscuridad.',
  autoBySun: 'Se activa de la puesta a la salida del sol en tu ubicación.',
  autoByClock: 'Se activa de 19:00 a 7:00. Elige una ubicación para seguir al Sol.',
}
