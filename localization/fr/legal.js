export default {
  about: 'À propos',
  version: 'Space Guide Quiz {{version}}',
  linkFailed: 'Impossible d’ouvrir {{url}}',
  privacy: {
    title: 'Confidentialité',
    summary:
      'Ni compte, ni publicité, ni mesure d’audience. Space Guide ne collecte rien sur vous.',
    sections: {
      device: {
        title: 'Ce qui reste sur cet appareil',
        text: 'Votre progression, vos favoris, vos séances et vos réglages ne sont enregistrés qu’ici. Ils sont exclus des sauvegardes dans le cloud : exportez une sauvegarde avant de changer de téléphone ou de supprimer l’app.',
      },
      location: {
        title: 'Votre position',
        text: 'Si vous l’autorisez, l’app lit votre position approximative pour calculer votre ciel. Les calculs se font sur cet appareil et l’app n’envoie jamais votre position. Vous pouvez aussi choisir une ville.',
      },
      network: {
        title: 'Données en direct et images',
        text: 'L’app demande à notre serveur des données spatiales publiques et lui envoie au plus une date et une langue. Comme tout site web, le serveur voit votre adresse IP ; il s’en sert brièvement pour limiter les abus, sans l’enregistrer. Les images du jour proviennent de la NASA ou du site qui les héberge, qui voit aussi votre adresse IP.',
      },
      purchases: {
        title: 'Achats',
        text: 'La boutique d’applications de votre téléphone gère les paiements selon sa propre politique de confidentialité. L’app sait seulement si vous avez Pro, jamais votre nom ni vos données de paiement.',
      },
      notifications: {
        title: 'Rappels et alertes',
        text: 'Cet appareil les programme lui-même, sans passer par un service de notifications.',
      },
      control: {
        title: 'Vous gardez la main',
        text: 'Dans les réglages, vous pouvez exporter ou effacer vos données. Un fichier de sauvegarde contient votre position et vos notes et n’est pas chiffré : gardez-le en lieu sûr.',
      },
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    summary:
      'Space Guide est gratuit. Pro est facultatif et vous pouvez résilier un abonnement à tout moment.',
    sections: {
      use: {
        title: 'Utilisation de l’app',
        text: 'Vous pouvez utiliser l’app et son contenu pour apprendre ou enseigner, mais pas les revendre. Les images et données citées dans les crédits conservent leur propre licence.',
      },
      subscriptions: {
        title: 'Abonnements',
        text: 'Votre compte de la boutique est débité à la confirmation, puis chaque mois ou chaque année jusqu’à résiliation. Résiliez depuis ce compte au moins 24 heures avant le renouvellement ; supprimer l’app ne suffit pas. Pro reste actif jusqu’à la fin de la période payée et vous conservez ensuite votre progression.',
      },
      lifetime: {
        title: 'À vie',
        text: 'Un seul paiement débloque Pro tant que l’app est proposée, sur tous les appareils liés au même compte. Les achats ne passent pas d’iPhone à Android, ni l’inverse.',
      },
      refunds: {
        title: 'Remboursements',
        text: 'Adressez-vous à la boutique où vous avez payé. Ces conditions ne limitent pas vos droits de consommateur.',
      },
      accuracy: {
        title: 'Exactitude',
        text: 'Les données en direct viennent de sources publiques et peuvent être en retard, erronées ou indisponibles. Les prévisions sont des estimations et les explications des images sont traduites automatiquement. Ne vous fiez pas à l’app pour la navigation ou la sécurité.',
      },
      safety: {
        title: 'Observez sans risque',
        text: 'Ne regardez jamais le Soleil sans filtre solaire certifié, surtout pas avec des jumelles ou un télescope.',
      },
    },
    storeTerms: 'Les conditions de la boutique s’appliquent aussi',
  },
  credits: {
    title: 'Crédits',
    intro:
      'Space Guide s’appuie sur des travaux librement partagés. Aucun de leurs auteurs, NASA comprise, ne cautionne l’app.',
    groups: {
      liveData: 'Données en direct',
      pictures: 'Images',
      catalogues: 'Catalogues',
      design: 'Police et icônes',
      software: 'Logiciels libres',
    },
    publicDomain: 'Domaine public',
    modified: 'avec modifications',
    subjects: {
      dailyImage: 'Image du jour',
      asteroids: 'Astéroïdes',
      spaceWeather: 'Indice Kp et éruptions solaires',
      orbit: 'Orbite de la station spatiale',
      launches: 'Lancements et équipages',
      translation: 'Traduction automatique',
      planets: 'Soleil, Lune et planètes',
      worldMap: 'Carte du monde et lumières des villes',
      nebulae: 'Nébuleuses de la Tête de Cheval et de l’Hélice',
      andromeda: 'Galaxie d’Andromède',
      pleiades: 'Pléiades',
      deepField: 'Champ extrêmement profond de Hubble',
      centaurusA: 'Centaurus A',
      cluster: 'Amas d’étoiles NGC 3293',
      rhoOphiuchi: 'Nuages de Rho Ophiuchi',
      rocket: 'Falcon 9 sur son pas de tir',
      stars: 'Étoiles, constellations et objets de Messier',
      cities: 'Villes',
      countries: 'Noms des pays',
      timeZones: 'Limites des fuseaux horaires',
      font: 'Police des titres',
      icons: 'Icônes',
    },
  },
}
