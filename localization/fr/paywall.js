export default {
  title: 'Space Guide Pro',
  tagline: 'Allez jusqu’au bout, de débutant à expert.',
  benefits: {
    articles: 'Les {{total}} articles, même hors ligne',
    levels: 'Les quiz Intermédiaire, Avancé et Expert',
    missions: 'Les {{total}} missions',
    archive: 'Toutes les images du jour depuis 1995',
  },
  choosePlan: 'Choisissez une formule',
  loading: 'Chargement des prix',
  saving: 'Économisez {{percent}}',
  products: {
    pro_yearly: {
      name: 'Annuel',
      period: 'par an',
      terms: '{{price}} par an. Renouvellement automatique jusqu’à résiliation.',
    },
    pro_monthly: {
      name: 'Mensuel',
      period: 'par mois',
      terms: '{{price}} par mois. Renouvellement automatique jusqu’à résiliation.',
    },
    pro_lifetime: {
      name: 'À vie',
      period: 'paiement unique',
      terms: 'Un seul paiement de {{price}}, sans abonnement.',
    },
  },
  smallPrint:
    'Space Guide reste utilisable sans Pro. Résiliez depuis votre compte de la boutique jusqu’à 24 heures avant le renouvellement.',
  purchase: 'Passer à Pro',
  purchasing: 'En attente de la boutique…',
  failed: 'L’achat n’a pas abouti. Vérifiez votre connexion et votre moyen de paiement.',
  pending:
    'Votre achat attend une validation. Pro sera activé dès que la boutique l’aura confirmé.',
  unavailable:
    'Impossible de charger les prix. Vérifiez votre réseau et votre compte de la boutique.',
  restore: {
    action: 'Restaurer les achats',
    busy: 'Vérification de vos achats…',
    done: 'Votre achat Pro est restauré.',
    empty: 'Rien à restaurer. Vérifiez que vous utilisez le compte qui a acheté Pro.',
    failed: 'Impossible de consulter vos achats. Vérifiez votre connexion et réessayez.',
  },
  welcome: {
    title: 'Bienvenue dans Pro',
    message: 'Tous les articles, niveaux et missions sont à vous.',
  },
  member: 'Tout est débloqué. Merci !',
  currentPlan: 'Votre formule',
  manage: 'Gérer l’abonnement',
  upgrade: 'Passer à Pro',
  upgradeHint: 'Tous les articles, niveaux et missions',
}
