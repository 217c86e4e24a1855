export default {
  about: 'Acerca de',
  version: 'Space Guide Quiz {{version}}',
  linkFailed: 'No se ha podido abrir {{url}}',
  privacy: {
    title: 'Privacidad',
    summary: 'Sin cuenta, sin anuncios y sin analíticas. Space Guide no recopila nada sobre ti.',
    sections: {
      device: {
        title: 'Lo que se queda en este dispositivo',
        text: 'Tu progreso, tus marcadores, tus sesiones y tus ajustes solo se guardan aquí. No se incluyen en las copias en la nube, así que exporta una copia antes de cambiar de teléfono o de borrar la app.',
      },
      location: {
        title: 'Tu ubicación',
        text: 'Si lo permites, la app lee tu ubicación aproximada para calcular tu cielo. Los cálculos se hacen en este dispositivo y la app nunca envía tu ubicación. También puedes elegir una ciudad.',
      },
      network: {
        title: 'Datos en directo e imágenes',
        text: 'La app pide a nuestro servidor datos espaciales públicos y le envía, como mucho, una fecha y un idioma. Como cualquier web, el servidor ve tu dirección IP; la usa brevemente para limitar abusos y no la registra. Las imágenes del día se cargan desde la NASA o el sitio que las aloja, que también ve tu dirección IP.',
      },
      purchases: {
        title: 'Compras',
        text: 'La tienda de apps de tu teléfono gestiona los pagos según su propia política de privacidad. La app solo sabe si tienes Pro, nunca tu nombre ni tus datos de pago.',
      },
      notifications: {
        title: 'Recordatorios y avisos',
        text: 'Los programa este dispositivo, sin ningún servicio de notificaciones.',
      },
      control: {
        title: 'Tú tienes el control',
        text: 'En Ajustes puedes exportar tus datos o borrarlos. La copia de seguridad incluye tu ubicación y tus notas y no está cifrada, así que guárdala en un lugar de confianza.',
      },
    },
  },
  terms: {
    title: 'Condiciones de uso',
    summary:
      'Space Guide es gratis. Pro es opcional y puedes cancelar la suscripción cuando quieras.',
    sections: {
      use: {
        title: 'Uso de la app',
        text: 'Puedes usar la app y su contenido para aprender o enseñar, pero no revenderlos. Las imágenes y los datos citados en los créditos conservan sus propias licencias.',
      },
      subscriptions: {
        title: 'Suscripciones',
        text: 'El cobro se hace en tu cuenta de la tienda al confirmar, y después cada mes o cada año hasta que canceles. Cancela en esa cuenta al menos 24 horas antes de la renovación; borrar la app no basta. Pro dura hasta el final del periodo pagado y después conservas tu progreso.',
      },
      lifetime: {
        title: 'De por vida',
        text: 'Un único pago desbloquea Pro mientras la app esté disponible, en todos los dispositivos con la misma cuenta. Las compras no se transfieren entre iPhone y Android.',
      },
      refunds: {
        title: 'Reembolsos',
        text: 'Solicítalos en la tienda donde pagaste. Estas condiciones no limitan tus derechos como consumidor.',
      },
      accuracy: {
        title: 'Exactitud',
        text: 'Los datos en directo proceden de fuentes públicas y pueden llegar tarde, ser erróneos o no estar disponibles. Las previsiones son estimaciones y las explicaciones de las imágenes se traducen automáticamente. No dependas de la app para la navegación o la seguridad.',
      },
      safety: {
        title: 'Observa con seguridad',
        text: 'No mires nunca al Sol sin un filtro solar certificado, y menos con prismáticos o un telescopio.',
      },
    },
    storeTerms: 'También se aplican las condiciones de la tienda',
  },
  credits: {
    title: 'Créditos',
    intro:
      'Space Guide se apoya en trabajos compartidos libremente. Ninguno de sus autores, incluida la NASA, respalda la app.',
    groups: {
      liveData: 'Datos en directo',
      pictures: 'Imágenes',
      catalogues: 'Catálogos',
      design: 'Tipografía e iconos',
      software: 'Software de código abierto',
    },
    publicDomain: 'Dominio público',
    modified: 'con modificaciones',
    subjects: {
      dailyImage: 'Imagen del día',
      asteroids: 'Asteroides',
      spaceWeather: 'Índice Kp y fulguraciones solares',
      orbit: 'Órbita de la estación espacial',
      launches: 'Lanzamientos y tripulación',
      translation: 'Traducción automática',
      planets: 'Sol, Luna y planetas',
      worldMap: 'Mapa del mundo y luces de las ciudades',
      nebulae: 'Nebulosas Cabeza de Caballo y de la Hélice',
      andromeda: 'Galaxia de Andrómeda',
      pleiades: 'Pléyades',
      deepField: 'Campo profundo extremo del Hubble',
      centaurusA: 'Centaurus A',
      cluster: 'Cúmulo estelar NGC 3293',
      rhoOphiuchi: 'Nubes de Rho Ophiuchi',
      rocket: 'Falcon 9 en la plataforma',
      stars: 'Estrellas, constelaciones y objetos Messier',
      cities: 'Ciudades',
      countries: 'Nombres de países',
      timeZones: 'Límites de los husos horarios',
      font: 'Tipografía de los títulos',
      icons: 'Iconos',
    },
  },
}
