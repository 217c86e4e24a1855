// Derives assets/sky/ from the data/ directory of the d3-celestial 0.7.35 package.
// Usage: node scripts/assets/sky-catalogue.js SOURCE_DIRECTORY
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/sky')
const FAINTEST_STAR_MAGNITUDE = 4.5
const FAINTEST_NAMED_STAR_MAGNITUDE = 1.65
const POLARIS_ID = 11767
// At chart scale this star coincides with Rigil Kentaurus.
const TOLIMAN_ID = 71681

// English charts use the Latin names.
const SOURCE_FIELDS_BY_LANGUAGE = { en: 'name', fr: 'fr', es: 'es', it: 'it' }

const NAME_CORRECTIONS = {
  en: { CrA: 'Corona Australis', Ser: 'Serpens' },
  fr: {
    Ant: 'Machine pneumatique',
    Aps: 'Oiseau de paradis',
    CrA: 'Couronne australe',
    CrB: 'Couronne boréale',
    CVn: 'Chiens de chasse',
    Eri: 'Éridan',
    Hya: 'Hydre',
    Hyi: 'Hydre mâle',
    PsA: 'Poisson austral',
    TrA: 'Triangle austral',
    Vol: 'Poisson volant',
  },
  es: {
    Ari: 'Aries',
    Car: 'Quilla',
    CMa: 'Can Mayor',
    CMi: 'Can Menor',
    Cnc: 'Cáncer',
    Com: 'Cabellera de Berenice',
    CVn: 'Perros de Caza',
    Dor: 'Dorado',
    Gem: 'Géminis',
    Leo: 'Leo',
    Lep: 'Liebre',
    Lib: 'Libra',
    Oct: 'Octante',
    Pic: 'Pintor',
    Psc: 'Piscis',
    Sco: 'Escorpio',
    Tau: 'Tauro',
    Vir: 'Virgo',
    Vul: 'Zorra',
  },
  it: {
    Cae: 'Bulino',
    Cas: 'Cassiopea',
    Dor: 'Dorado',
    Equ: 'Cavallino',
    Eri: 'Eridano',
    Hya: 'Idra',
    Hyi: 'Idra Maschio',
    Nor: 'Regolo',
    Oph: 'Ofiuco',
    Vel: 'Vele',
    Vol: 'Pesce Volante',
  },
}

const OBJECT_TYPES_BY_SOURCE_TYPE = {
  e: 'galaxy',
  i: 'galaxy',
  s: 'galaxy',
  gc: 'globularCluster',
  oc: 'openCluster',
  pn: 'planetaryNebula',
  pos: 'starGroup',
  rn: 'nebula',
  sfr: 'nebula',
  snr: 'supernovaRemnant',
}

const FAINTEST_MAGNITUDES_BY_EQUIPMENT = { eyes: 4.2, binoculars: 7, telescope: Infinity }

// The objects that observing guides recommend first. Each has a common name in localization/.
const SHOWPIECE_NUMBERS = [
  1, 6, 7, 8, 11, 13, 16, 17, 20, 24, 27, 31, 33, 42, 44, 45, 51, 57, 63, 64, 81, 82, 83, 97, 101, 104,
]

const [sourceDirectory] = process.argv.slice(2)
if (!sourceDirectory) throw new Error('SOURCE_DIRECTORY is required')

function readSource(fileName) {
  return JSON.parse(readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
}

function writeAsset(fileName, data) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(data)}\n`)
}

function roundPosition(coordinates) {
  return coordinates.map((degrees) => Number(degrees.toFixed(2)))
}

function buildStars() {
  const names = readSource('starnames.json')
  const features = readSource('stars.6.json').features.filter(
    ({ id, properties }) => properties.mag <= FAINTEST_STAR_MAGNITUDE && id !== TOLIMAN_ID
  )
  return {
    stars: features.map(({ geometry, properties }) => [
      ...roundPosition(geometry.coordinates),
      properties.mag,
    ]),
    namedStars: features
      .filter(
        ({ id, properties }) => properties.mag <= FAINTEST_NAMED_STAR_MAGNITUDE || id === POLARIS_ID
      )
      .toSorted((first, second) => first.properties.mag - second.properties.mag)
      .map(({ id, geometry, properties }) => ({
        name: names[id].name,
        magnitude: properties.mag,
        position: roundPosition(geometry.coordinates),
      })),
  }
}

function buildConstellations() {
  const lineFeatures = readSource('constellations.lines.json').features
  // Serpens has two features; the Map keeps one label for both.
  const featuresById = new Map(readSource('constellations.json').features.map((item) => [item.id, item]))
  const constellations = [...featuresById.values()].map(({ id, geometry, properties }) => ({
    id,
    rank: Number(properties.rank),
    position: roundPosition(geometry.coordinates),
    lines: lineFeatures
      .filter((feature) => feature.id === id)
      .flatMap((feature) => feature.geometry.coordinates.map((line) => line.map(roundPosition))),
    names: Object.fromEntries(
      Object.entries(SOURCE_FIELDS_BY_LANGUAGE).map(([language, field]) => [
        language,
        // The source separates some words with U+2005.
        NAME_CORRECTIONS[language][id] ?? properties[field].replace(/\s/g, ' '),
      ])
    ),
  }))
  return { constellations }
}

function buildMessierObjects() {
  return readSource('messier.json').features.map(({ id, geometry, properties }) => {
    const [rightAscension, declination] = roundPosition(geometry.coordinates)
    return {
      number: Number(id.slice(1)),
      objectType: OBJECT_TYPES_BY_SOURCE_TYPE[properties.type],
      magnitude: properties.mag,
      equipment: Object.keys(FAINTEST_MAGNITUDES_BY_EQUIPMENT).find(
        (equipment) => properties.mag <= FAINTEST_MAGNITUDES_BY_EQUIPMENT[equipment]
      ),
      isShowpiece: SHOWPIECE_NUMBERS.includes(Number(id.slice(1))),
      rightAscension,
      declination,
    }
  })
}

writeAsset('chart.json', { ...buildStars(), ...buildConstellations() })
writeAsset('messier.json', buildMessierObjects())
