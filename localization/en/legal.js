export default {
  about: 'About',
  version: 'Space Guide Quiz {{version}}',
  linkFailed: 'We couldn’t open {{url}}',
  privacy: {
    title: 'Privacy policy',
    summary: 'No account, no ads, no analytics. Space Guide collects nothing about you.',
    sections: {
      device: {
        title: 'What stays on this device',
        text: 'Your progress, bookmarks, session plans and settings are saved only here. They are left out of cloud backups, so export a backup before you change phones or remove the app.',
      },
      location: {
        title: 'Your location',
        text: 'If you allow it, the app reads your approximate location to work out what your sky looks like. The calculations run on this device and the app never sends your location anywhere. You can choose a city instead.',
      },
      network: {
        title: 'Live data and pictures',
        text: 'The app asks our server for public space data, sending at most a date and a language. Like any website, the server sees your IP address; it uses it briefly to limit abuse and doesn’t record it. Pictures of the day load from NASA or the site that hosts them, which also sees your IP address.',
      },
      purchases: {
        title: 'Purchases',
        text: 'Your phone’s app store handles payments under its own privacy policy. The app only learns whether you have Pro, never your name or payment details.',
      },
      notifications: {
        title: 'Reminders and alerts',
        text: 'This device schedules them by itself. No notification service is involved.',
      },
      control: {
        title: 'You’re in control',
        text: 'In Settings you can export your data or erase it. A backup file includes your saved location and notes and isn’t encrypted, so keep it somewhere you trust.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Space Guide is free to use. Pro is optional, and you can cancel a subscription at any time.',
    sections: {
      use: {
        title: 'Using the app',
        text: 'You may use the app and its content for your own learning and for teaching, but not resell them. The pictures and data listed in Credits keep their own licences.',
      },
      subscriptions: {
        title: 'Subscriptions',
        text: 'Your store account is charged when you confirm, then every month or year until you cancel. Cancel in that account at least 24 hours before a renewal; removing the app doesn’t cancel. Pro lasts until the end of the paid period, and you keep your progress afterwards.',
      },
      lifetime: {
        title: 'Lifetime',
        text: 'One payment unlocks Pro for as long as the app is offered, on every device that uses the same store account. Purchases don’t move between the iPhone and Android stores.',
      },
      refunds: {
        title: 'Refunds',
        text: 'Ask the store where you paid. These terms don’t limit your rights as a consumer.',
      },
      accuracy: {
        title: 'Accuracy',
        text: 'Live data comes from public sources and can be late, wrong or unavailable. Forecasts are estimates, and the pictures’ explanations are translated automatically. Don’t rely on the app for navigation or safety.',
      },
      safety: {
        title: 'Observe safely',
        text: 'Never look at the Sun without a certified solar filter, least of all through binoculars or a telescope.',
      },
    },
    storeTerms: 'The store’s terms also apply',
  },
  credits: {
    title: 'Credits',
    intro:
      'Space Guide is built on work that others share freely. None of them, including NASA, endorses the app.',
    groups: {
      liveData: 'Live data',
      pictures: 'Pictures',
      catalogues: 'Catalogues',
      design: 'Font and icons',
      software: 'Open-source software',
    },
    publicDomain: 'Public domain',
    modified: 'modified',
    subjects: {
      dailyImage: 'Picture of the day',
      asteroids: 'Asteroids',
      spaceWeather: 'Kp index and solar flares',
      orbit: 'Space station orbit',
      launches: 'Launches and crew',
      translation: 'Automatic translation',
      planets: 'Sun, Moon and planets',
      worldMap: 'World map and city lights',
      nebulae: 'Horsehead and Helix nebulae',
      andromeda: 'Andromeda Galaxy',
      pleiades: 'Pleiades',
      deepField: 'Hubble eXtreme Deep Field',
      centaurusA: 'Centaurus A',
      cluster: 'Star cluster NGC 3293',
      rhoOphiuchi: 'Rho Ophiuchi clouds',
      rocket: 'Falcon 9 on the launch pad',
      stars: 'Stars, constellations and Messier objects',
      cities: 'Cities',
      countries: 'Country names',
      timeZones: 'Time zone boundaries',
      font: 'Title font',
      icons: 'Icons',
    },
  },
}
