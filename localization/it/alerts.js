export default {
  title: 'Promemoria e avvisi',
  footnote:
    'Tocca la campanella di un passaggio della ISS, di un lancio o di una sessione per ricevere un avviso prima che inizi.',
  upcoming: 'Passaggi, lanci e sessioni',
  add: 'Avvisami {{minutes}} min prima',
  remove: 'Disattiva l’avviso',
  removeNamed: 'Disattiva l’avviso: {{title}}',
  confirmation: 'Ti avviseremo {{minutes}} minuti prima.',
  scheduleFailed:
    'Impossibile aggiornare i promemoria. Riproveremo alla prossima apertura dell’app.',
  permission: {
    denied: 'Space Guide non può avvisarti perché le sue notifiche sono disattivate.',
    openSettings: 'Impostazioni',
    allow: 'Consenti',
    reason:
      'Per avvisarti, Space Guide ha bisogno del permesso di mostrare notifiche. Riceverai solo quelle che chiedi.',
  },
  daily: {
    name: 'Promemoria quotidiano',
    hint: 'Per mantenere la tua serie',
    time: 'Ora',
    title: 'La tua sfida del giorno',
    body: 'Cinque nuove domande sull’universo, ogni giorno.',
  },
  issPass: {
    title: 'Passaggio della ISS',
    body: 'La stazione appare {{direction}} alle {{time}}.',
    bodyWithoutDirection: 'La stazione appare verso le {{time}}.',
  },
  launch: {
    body: 'Decollo di {{vehicle}} previsto alle {{time}}.',
  },
  plan: {
    body: 'La tua sessione di osservazione inizia alle {{time}}.',
  },
}
