export default {
  about: 'Informazioni',
  version: 'Space Guide Quiz {{version}}',
  linkFailed: 'Impossibile aprire {{url}}',
  privacy: {
    title: 'Privacy',
    summary:
      'Niente account, pubblicità o statistiche d’uso. Space Guide non raccoglie nulla su di te.',
    sections: {
      device: {
        title: 'Cosa resta su questo dispositivo',
        text: 'I progressi, i segnalibri, le sessioni e le impostazioni sono salvati solo qui. Sono esclusi dai backup nel cloud, quindi esporta un backup prima di cambiare telefono o rimuovere l’app.',
      },
      location: {
        title: 'La tua posizione',
        text: 'Se lo consenti, l’app legge la tua posizione approssimativa per calcolare il tuo cielo. I calcoli avvengono su questo dispositivo e l’app non invia mai la tua posizione. In alternativa puoi scegliere una città.',
      },
      network: {
        title: 'Dati in tempo reale e immagini',
        text: 'L’app chiede al nostro server dati spaziali pubblici, inviando al massimo una data e una lingua. Come ogni sito web, il server vede il tuo indirizzo IP; lo usa per poco tempo per limitare gli abusi e non lo registra. Le immagini del giorno arrivano dalla NASA o dal sito che le ospita, che vede a sua volta il tuo indirizzo IP.',
      },
      purchases: {
        title: 'Acquisti',
        text: 'Lo store del tuo telefono gestisce i pagamenti secondo la propria informativa sulla privacy. L’app sa solo se hai Pro, mai il tuo nome o i tuoi dati di pagamento.',
      },
      notifications: {
        title: 'Promemoria e avvisi',
        text: 'Li programma questo dispositivo, senza alcun servizio di notifiche.',
      },
      control: {
        title: 'Decidi tu',
        text: 'Nelle impostazioni puoi esportare o cancellare i tuoi dati. Il file di backup contiene la posizione salvata e le tue note e non è cifrato: conservalo in un posto sicuro.',
      },
    },
  },
  terms: {
    title: 'Termini d’uso',
    summary: 'Space Guide è gratuita. Pro è facoltativo e puoi disdire l’abbonamento quando vuoi.',
    sections: {
      use: {
        title: 'Uso dell’app',
        text: 'Puoi usare l’app e i suoi contenuti per imparare o insegnare, ma non rivenderli. Le immagini e i dati elencati nei crediti mantengono le proprie licenze.',
      },
      subscriptions: {
        title: 'Abbonamenti',
        text: 'L’addebito avviene sul tuo account dello store alla conferma, poi ogni mese o ogni anno fino alla disdetta. Disdici da quell’account almeno 24 ore prima del rinnovo; rimuovere l’app non basta. Pro dura fino alla fine del periodo pagato e i tuoi progressi restano.',
      },
      lifetime: {
        title: 'A vita',
        text: 'Un solo pagamento sblocca Pro finché l’app è disponibile, su tutti i dispositivi con lo stesso account. Gli acquisti non si trasferiscono tra iPhone e Android.',
      },
      refunds: {
        title: 'Rimborsi',
        text: 'Rivolgiti allo store in cui hai pagato. Questi termini non limitano i tuoi diritti di consumatore.',
      },
      accuracy: {
        title: 'Accuratezza',
        text: 'I dati in tempo reale provengono da fonti pubbliche e possono essere in ritardo, errati o non disponibili. Le previsioni sono stime e le spiegazioni delle immagini sono tradotte automaticamente. Non affidarti all’app per la navigazione o la sicurezza.',
      },
      safety: {
        title: 'Osserva in sicurezza',
        text: 'Non guardare mai il Sole senza un filtro solare certificato, tanto meno con un binocolo o un telescopio.',
      },
    },
    storeTerms: 'Si applicano anche i termini dello store',
  },
  credits: {
    title: 'Crediti',
    intro:
      'Space Guide si basa su lavori condivisi liberamente. Nessuno degli autori, NASA compresa, sponsorizza l’app.',
    groups: {
      liveData: 'Dati in tempo reale',
      pictures: 'Immagini',
      catalogues: 'Cataloghi',
      design: 'Carattere e icone',
      software: 'Software open source',
    },
    publicDomain: 'Pubblico dominio',
    modified: 'con modifiche',
    subjects: {
      dailyImage: 'Immagine del giorno',
      asteroids: 'Asteroidi',
      spaceWeather: 'Indice Kp e brillamenti solari',
      orbit: 'Orbita della stazione spaziale',
      launches: 'Lanci ed equipaggio',
      translation: 'Traduzione automatica',
      planets: 'Sole, Luna e pianeti',
      worldMap: 'Mappa del mondo e luci delle città',
      nebulae: 'Nebulose Testa di Cavallo ed Elica',
      andromeda: 'Galassia di Andromeda',
      pleiades: 'Pleiadi',
      deepField: 'Campo profondo estremo di Hubble',
      centaurusA: 'Centaurus A',
      cluster: 'Ammasso stellare NGC 3293',
      rhoOphiuchi: 'Nubi di Rho Ophiuchi',
      rocket: 'Falcon 9 sulla rampa di lancio',
      stars: 'Stelle, costellazioni e oggetti di Messier',
      cities: 'Città',
      countries: 'Nomi dei paesi',
      timeZones: 'Confini dei fusi orari',
      font: 'Carattere dei titoli',
      icons: 'Icone',
    },
  },
}
