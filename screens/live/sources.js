export const SOURCES = {
  launchLibrary: 'The Space Devs',
  swpc: 'NOAA SWPC',
  neoWs: 'NASA/JPL NeoWs',
}
