export default {
  title: 'Space Guide Pro',
  tagline: 'Arriva fino in fondo, da principiante a esperto.',
  benefits: {
    articles: 'Tutti i {{total}} articoli, anche offline',
    levels: 'I quiz Intermedio, Avanzato ed Esperto',
    missions: 'Tutte le {{total}} missioni',
    archive: 'Tutte le immagini del giorno dal 1995',
  },
  choosePlan: 'Scegli un piano',
  loading: 'Caricamento dei prezzi',
  saving: 'Sconto {{percent}}',
  products: {
    pro_yearly: {
      name: 'Annuale',
      period: 'all’anno',
      terms: '{{price}} all’anno. Si rinnova automaticamente fino alla disdetta.',
    },
    pro_monthly: {
      name: 'Mensile',
      period: 'al mese',
      terms: '{{price}} al mese. Si rinnova automaticamente fino alla disdetta.',
    },
    pro_lifetime: {
      name: 'A vita',
      period: 'una tantum',
      terms: 'Un solo pagamento di {{price}}, senza abbonamento.',
    },
  },
  smallPrint:
    'Puoi continuare a usare Space Guide senza Pro. Disdici dal tuo account dello store fino a 24 ore prima del rinnovo.',
  purchase: 'Passa a Pro',
  purchasing: 'In attesa dello store…',
  failed: 'L’acquisto non è andato a buon fine. Controlla la connessione e il metodo di pagamento.',
  pending:
    'Il tuo acquisto è in attesa di approvazione. Pro si attiverà appena lo store lo confermerà.',
  unavailable:
    'Impossibile caricare i prezzi. Controlla la connessione e il tuo account dello store.',
  restore: {
    action: 'Ripristina gli acquisti',
    busy: 'Verifica degli acquisti…',
    done: 'Il tuo acquisto Pro è stato ripristinato.',
    empty: 'Niente da ripristinare. Verifica di usare l’account con cui hai acquistato Pro.',
    failed: 'Impossibile verificare gli acquisti. Controlla la connessione e riprova.',
  },
  welcome: {
    title: 'Ti diamo il benvenuto in Pro',
    message: 'Ora hai tutti gli articoli, i livelli e le missioni.',
  },
  member: 'È tutto sbloccato. Grazie!',
  currentPlan: 'Il tuo piano',
  manage: 'Gestisci l’abbonamento',
  upgrade: 'Passa a Pro',
  upgradeHint: 'Tutti gli articoli, i livelli e le missioni',
}
