export default {
  title: 'Impostazioni',
  language: 'Lingua',
  nightModes: {
    off: 'Spenta',
    on: 'Accesa',
    auto: 'Automatica',
  },
  nightModeHint: 'Il rosso su nero mantiene gli occhi adattati al buio.',
  autoBySun: 'Attiva dal tramonto all’alba dove ti trovi.',
  autoByClock: 'Attiva dalle 19 alle 7. Imposta la posizione per seguire il Sole.',
}
