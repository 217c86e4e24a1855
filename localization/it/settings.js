export default {
  title: 'Impostazioni',
  language: 'Lingua',
  nightModes: {
    off: 'Spenta',
    on: 'Accesa',
    auto: 'Automatica',
  },
  nightModeHint: 'Il rosso su nero mantiene gli occhi adattati al buio.',
  autoBySun: 'Attiva dal tramonto all’alba nella tua località.',
  autoByClock: 'Attiva dalle 19 alle 7. Scegli una località per seguire il Sole.',
}
