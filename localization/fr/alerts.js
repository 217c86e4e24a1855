export default {
  title: 'Rappels et alertes',
  footnote:
    'Touchez la cloche d’un passage de l’ISS, d’un lancement ou d’une séance pour recevoir une alerte avant son début.',
  upcoming: 'Passages, lancements et séances',
  add: 'M’alerter {{minutes}} min avant',
  remove: 'Désactiver l’alerte',
  removeNamed: 'Désactiver l’alerte : {{title}}',
  confirmation: 'Vous recevrez une alerte {{minutes}} minutes avant.',
  scheduleFailed:
    'Impossible de mettre à jour vos rappels. Nous réessaierons à la prochaine ouverture de l’app.',
  permission: {
    denied: 'Space Guide ne peut pas vous prévenir : ses notifications sont désactivées.',
    openSettings: 'Réglages',
    allow: 'Autoriser',
    reason:
      'Pour vous alerter, Space Guide doit pouvoir afficher des notifications. Vous ne recevrez que celles que vous demandez.',
  },
  daily: {
    name: 'Rappel quotidien',
    hint: 'Pour garder votre série',
    time: 'Heure',
    title: 'Votre défi du jour',
    body: 'Cinq nouvelles questions sur l’Univers, chaque jour.',
  },
  issPass: {
    title: 'Passage de l’ISS',
    body: 'La station apparaît {{direction}} à {{time}}.',
    bodyWithoutDirection: 'La station apparaît vers {{time}}.',
  },
  launch: {
    body: 'Décollage de {{vehicle}} prévu à {{time}}.',
  },
  plan: {
    body: 'Votre séance d’observation commence à {{time}}.',
  },
}
