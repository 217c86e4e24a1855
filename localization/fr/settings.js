export default {
  title: 'Réglages',
  language: 'Langue',
  nightModes: {
    off: 'Désactivé',
    on: 'Activé',
    auto: 'Automatique',
  },
  nightModeHint: 'Le rouge sur noir préserve votre vision nocturne.',
  autoBySun: 'Activé du coucher au lever du soleil, là où vous êtes.',
  autoByClock: 'Activé de 19 h à 7 h. Choisissez un lieu pour suivre le soleil.',
}
