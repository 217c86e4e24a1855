export default {
  title: 'Tus datos',
  footnote:
    'Tus datos solo están en este dispositivo. Exporta una copia antes de cambiar de teléfono.',
  export: 'Exportar una copia',
  exportHint: 'Progreso, lecturas, sesiones y ajustes',
  import: 'Importar una copia',
  erase: 'Borrar mis datos',
  confirmImport: {
    title: '¿Importar esta copia?',
    message:
      'Esta copia del {{date}} sustituirá el progreso, las lecturas, las sesiones y los ajustes de este dispositivo.',
    current: 'Ahora',
    backup: 'Copia',
    comparison: '{{name}}: {{current}} ahora, {{backup}} en la copia',
    action: 'Sustituir mis datos',
  },
  summary: {
    xp: 'XP',
    quizCount: 'Quiz',
    readCount: 'Artículos leídos',
    planCount: 'Sesiones',
  },
  confirmErase: {
    title: '¿Borrar tus datos?',
    message:
      'Tu progreso, marcadores, sesiones, avisos y ajustes se eliminarán de este dispositivo para siempre. La compra de Pro se conserva.',
    action: 'Borrarlo todo',
  },
  results: {
    imported: 'Se ha importado tu copia.',
    erased: 'Se han borrado tus datos.',
  },
  errors: {
    notBackup:
      'Este archivo no es una copia de Space Guide. Busca un nombre que empiece por “space-guide-backup”.',
    damaged:
      'Esta copia está dañada o incompleta, así que no se ha cambiado nada. Prueba a exportarla de nuevo.',
    newer:
      'Esta copia es de una versión más reciente de Space Guide. Actualiza la app y vuelve a importarla.',
    tooLarge:
      'Este archivo supera los {{megabytes}} MB, demasiado para una copia. No se ha cambiado nada.',
    tooMuchData:
      'Esta copia contiene más de lo que la app puede guardar. Elimina sesiones antiguas y vuelve a exportarla.',
    readFailed: 'No hemos podido leer este archivo. Si está en la nube, descárgalo primero.',
    saveFailed:
      'No hemos podido guardar la copia, así que no se ha cambiado nada. Libera espacio e inténtalo de nuevo.',
    exportFailed: 'No hemos podido crear la copia. Libera espacio e inténtalo de nuevo.',
    eraseFailed: 'No hemos podido borrar tus datos. Libera espacio e inténtalo de nuevo.',
    exportUnreadable:
      'El dispositivo no ha podido leer parte de tus datos, así que la copia quedaría incompleta. Cierra y abre la app y vuelve a intentarlo.',
  },
}
