export default {
  title: 'Vos données',
  footnote:
    'Vos données ne sont que sur cet appareil. Exportez une sauvegarde avant de changer de téléphone.',
  export: 'Exporter une sauvegarde',
  exportHint: 'Progression, lectures, séances et réglages',
  import: 'Importer une sauvegarde',
  erase: 'Effacer mes données',
  confirmImport: {
    title: 'Importer cette sauvegarde ?',
    message:
      'Cette sauvegarde du {{date}} remplacera la progression, les lectures, les séances et les réglages de cet appareil.',
    current: 'Actuel',
    backup: 'Fichier',
    comparison: '{{name}} : {{current}} actuellement, {{backup}} dans la sauvegarde',
    action: 'Remplacer mes données',
  },
  summary: {
    xp: 'XP',
    quizCount: 'Quiz',
    readCount: 'Articles lus',
    planCount: 'Séances',
  },
  confirmErase: {
    title: 'Effacer vos données ?',
    message:
      'Votre progression, vos favoris, vos séances, vos alertes et vos réglages seront définitivement supprimés de cet appareil. Un achat Pro est conservé.',
    action: 'Tout effacer',
  },
  results: {
    imported: 'Votre sauvegarde est importée.',
    erased: 'Vos données sont effacées.',
  },
  errors: {
    notBackup:
      'Ce fichier n’est pas une sauvegarde Space Guide. Cherchez un nom qui commence par « space-guide-backup ».',
    damaged:
      'Cette sauvegarde est endommagée ou incomplète ; rien n’a été modifié. Essayez de l’exporter à nouveau.',
    newer:
      'Cette sauvegarde vient d’une version plus récente de Space Guide. Mettez l’app à jour, puis réessayez.',
    tooLarge:
      'Ce fichier dépasse {{megabytes}} Mo, trop pour une sauvegarde. Rien n’a été modifié.',
    tooMuchData:
      'Cette sauvegarde dépasse ce que l’app peut stocker. Supprimez d’anciennes séances et exportez-la à nouveau.',
    readFailed: 'Impossible de lire ce fichier. S’il est dans le cloud, téléchargez-le d’abord.',
    saveFailed:
      'Impossible d’enregistrer la sauvegarde ; rien n’a été modifié. Libérez de l’espace et réessayez.',
    exportFailed: 'Impossible de créer la sauvegarde. Libérez de l’espace et réessayez.',
    eraseFailed: 'Impossible d’effacer vos données. Libérez de l’espace et réessayez.',
    exportUnreadable:
      'L’appareil n’a pas pu lire certaines de vos données : la sauvegarde serait incomplète. Fermez puis rouvrez l’app et réessayez.',
  },
}
