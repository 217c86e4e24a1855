// The texts of iOS permission prompts, which app.config.js writes into the native project.
// The app never reads motion, but expo-location links CoreMotion and App Store Connect then
// rejects a build without its text.
export const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Space Guide uses your approximate location to show your sky and when the space station passes. It stays on this device.',
    NSMotionUsageDescription: 'Space Guide doesn’t read your motion or fitness activity.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Space Guide utilise votre position approximative pour afficher votre ciel et les passages de la station spatiale. Elle reste sur cet appareil.',
    NSMotionUsageDescription: 'Space Guide ne lit ni vos mouvements ni votre activité physique.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Space Guide usa tu ubicación aproximada para mostrar tu cielo y los pasos de la estación espacial. No sale de este dispositivo.',
    NSMotionUsageDescription: 'Space Guide no lee tus movimientos ni tu actividad física.',
  },
  it: {
    NSLocationWhenInUseUsageDescription:
      'Space Guide usa la tua posizione approssimativa per mostrare il tuo cielo e i passaggi della stazione spaziale. Resta su questo dispositivo.',
    NSMotionUsageDescription: 'Space Guide non legge i tuoi movimenti né la tua attività fisica.',
  },
}
