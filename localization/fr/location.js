export default {
  title: 'Position',
  set: 'Choisir une position',
  change: 'Changer de position : {{name}}',
  remove: 'Supprimer cette position',
  promptTitle: 'D’où observez-vous ?',
  purpose: 'Sert au ciel du soir, aux passages de la station et aux aurores.',
  privacy: 'Votre position reste sur cet appareil.',
  sources: {
    device: 'D’après cet appareil',
    manual: 'Choisie par vous',
  },
  useDevice: 'Utiliser ma position',
  locating: 'Localisation…',
  openSettings: 'Réglages',
  deviceErrors: {
    denied:
      'L’accès à la position est désactivé. Saisissez vos coordonnées ou choisissez une ville.',
    unavailable:
      'Position introuvable. Vérifiez que la localisation est activée, ou choisissez une ville.',
    timeout:
      'La recherche a pris trop de temps. Réessayez près d’une fenêtre, ou choisissez une ville.',
  },
  chooseManually: 'Saisir une ville ou des coordonnées',
  method: 'Mode de saisie de la position',
  methods: {
    city: 'Ville',
    coordinates: 'Coordonnées',
  },
  searchCity: 'Rechercher une ville',
  searchHint: 'Fonctionne hors ligne. La ville la plus proche suffit.',
  noCity:
    'Aucune ville de ce nom. Essayez une ville voisine plus grande, ou saisissez des coordonnées.',
  example: 'ex. {{example}}',
  pasteHint: 'Vous pouvez coller les deux coordonnées d’une carte dans l’un des champs.',
  useCoordinates: 'Utiliser ces coordonnées',
  latitude: {
    label: 'Latitude',
    hemisphere: 'Nord ou sud',
    errors: {
      empty: 'Saisissez une latitude.',
      invalid: 'Saisissez la latitude en degrés, par exemple {{example}}.',
      outOfRange: 'La latitude va jusqu’à 90° nord ou sud.',
      wrongAxis: 'Une latitude se compte vers le nord ou le sud. Ceci ressemble à une longitude.',
      conflictingSign:
        'Le signe et la lettre se contredisent : moins signifie sud. N’en gardez qu’un.',
    },
  },
  longitude: {
    label: 'Longitude',
    hemisphere: 'Est ou ouest',
    errors: {
      empty: 'Saisissez une longitude.',
      invalid: 'Saisissez la longitude en degrés, par exemple {{example}}.',
      outOfRange: 'La longitude va jusqu’à 180° est ou ouest.',
      wrongAxis: 'Une longitude se compte vers l’est ou l’ouest. Ceci ressemble à une latitude.',
      conflictingSign:
        'Le signe et la lettre se contredisent : moins signifie ouest. N’en gardez qu’un.',
    },
  },
  current: 'Position enregistrée',
}
