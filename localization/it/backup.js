export default {
  title: 'I tuoi dati',
  footnote:
    'I tuoi dati sono solo su questo dispositivo. Esporta un backup prima di cambiare telefono.',
  export: 'Esporta un backup',
  exportHint: 'Progressi, letture, sessioni e impostazioni',
  import: 'Importa un backup',
  erase: 'Cancella i miei dati',
  confirmImport: {
    title: 'Importare questo backup?',
    message:
      'Questo backup ({{date}}) sostituirà i progressi, le letture, le sessioni e le impostazioni di questo dispositivo.',
    current: 'Ora',
    backup: 'Backup',
    comparison: '{{name}}: {{current}} ora, {{backup}} nel backup',
    action: 'Sostituisci i miei dati',
  },
  summary: {
    xp: 'XP',
    quizCount: 'Quiz',
    readCount: 'Articoli letti',
    planCount: 'Sessioni',
  },
  confirmErase: {
    title: 'Cancellare i tuoi dati?',
    message:
      'Progressi, segnalibri, sessioni, avvisi e impostazioni saranno eliminati per sempre da questo dispositivo. L’acquisto di Pro resta valido.',
    action: 'Cancella tutto',
  },
  results: {
    imported: 'Il backup è stato importato.',
    erased: 'I tuoi dati sono stati cancellati.',
  },
  errors: {
    notBackup:
      'Questo file non è un backup di Space Guide. Cerca un nome che inizi con “space-guide-backup”.',
    damaged:
      'Questo backup è danneggiato o incompleto, quindi non è cambiato nulla. Prova a esportarlo di nuovo.',
    newer:
      'Questo backup proviene da una versione più recente di Space Guide. Aggiorna l’app e importalo di nuovo.',
    tooLarge: 'Questo file supera i {{megabytes}} MB, troppo per un backup. Non è cambiato nulla.',
    tooMuchData:
      'Questo backup contiene più di quanto l’app possa salvare. Elimina alcune vecchie sessioni ed esportalo di nuovo.',
    readFailed: 'Impossibile leggere questo file. Se è nel cloud, prima scaricalo.',
    saveFailed:
      'Impossibile salvare il backup, quindi non è cambiato nulla. Libera spazio e riprova.',
    exportFailed: 'Impossibile creare il backup. Libera spazio e riprova.',
    eraseFailed: 'Impossibile cancellare i tuoi dati. Libera spazio e riprova.',
    exportUnreadable:
      'Il dispositivo non è riuscito a leggere alcuni dati, quindi il backup sarebbe incompleto. Chiudi e riapri l’app, poi riprova.',
  },
}
