export default {
  title: 'Recordatorios y avisos',
  footnote:
    'Toca la campana de un paso de la ISS, un lanzamiento o una sesión para recibir un aviso antes de que empiece.',
  upcoming: 'Pasos, lanzamientos y sesiones',
  add: 'Avisarme {{minutes}} min antes',
  remove: 'Desactivar el aviso',
  removeNamed: 'Desactivar el aviso: {{title}}',
  confirmation: 'Te avisaremos {{minutes}} minutos antes.',
  scheduleFailed:
    'No hemos podido actualizar tus recordatorios. Lo intentaremos la próxima vez que abras la app.',
  permission: {
    denied: 'Space Guide no puede avisarte porque sus notificaciones están desactivadas.',
    openSettings: 'Abrir ajustes',
    allow: 'Permitir',
    reason:
      'Para avisarte, Space Guide necesita permiso para mostrar notificaciones. Solo recibirás las que pidas.',
  },
  daily: {
    name: 'Recordatorio diario',
    hint: 'Para mantener tu racha',
    time: 'Hora',
    title: 'Tu reto diario',
    body: 'Cinco preguntas nuevas sobre el universo, cada día.',
  },
  issPass: {
    title: 'Paso de la ISS',
    body: 'La estación aparece {{direction}}. Hora: {{time}}.',
    bodyWithoutDirection: 'La estación está a punto de aparecer. Hora aproximada: {{time}}.',
  },
  launch: {
    body: 'Despegue previsto de {{vehicle}}: {{time}}.',
  },
  plan: {
    body: 'Tu sesión de observación empieza pronto. Hora: {{time}}.',
  },
}
