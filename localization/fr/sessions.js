export default {
  title: 'Séances',
  groups: {
    upcoming: 'À venir',
    past: 'Passées',
  },
  empty: {
    title: 'Aucune séance',
    message:
      'Choisissez une nuit, un lieu et quelques cibles. Votre séance reste disponible sans réseau.',
  },
  new: 'Nouvelle séance',
  edit: 'Modifier la séance',
  delete: 'Supprimer la séance',
  editNamed: 'Modifier la séance : {{site}}',
  deleteNamed: 'Supprimer la séance : {{site}}',
  save: 'Enregistrer',
  saved: 'Séance enregistrée',
  deleted: 'Séance supprimée',
  undo: 'Annuler',
  limitReached:
    'Vous avez {{max}} séances, le maximum possible. Supprimez-en d’abord une ancienne.',
  noTargets: 'Aucune cible pour l’instant. Modifiez la séance pour en ajouter.',
  fields: {
    date: 'Date',
    startTime: 'Heure de début',
    site: 'Nom du lieu',
    targets: 'Cibles',
    notes: 'Notes',
  },
  form: {
    sitePlaceholder: 'Jardin',
    notesPlaceholder: 'Lampe rouge, thermos, batterie de rechange…',
    chooseSite: 'Choisir une ville ou un lieu récent',
    addTargets: 'Ajouter des cibles',
    searchTargets: 'Chercher ou saisir une cible',
    addCustomTarget: 'Ajouter « {{name}} »',
    siteNeeded: 'Choisissez d’abord un lieu pour voir le ciel de cette nuit-là.',
  },
  errors: {
    past: 'Choisissez aujourd’hui ou une date ultérieure.',
    required: 'Donnez un nom au lieu.',
    invalid: 'Choisissez une valeur valide.',
    tooLong: '{{max}} caractères au maximum ({{length}} actuellement).',
    tooMany: 'Une séance compte {{max}} cibles au maximum.',
    summary: 'Séance non enregistrée. Vérifiez les champs signalés.',
  },
  discard: {
    title: 'Abandonner les modifications ?',
    message: 'Les modifications de cette séance ne sont pas enregistrées.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
}
