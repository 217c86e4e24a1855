import notices from '../../assets/licenses/notices.json'

const CC_BY_3 = { name: 'CC BY 3.0', url: 'https://creativecommons.org/licenses/by/3.0/' }
const CC_BY_4 = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' }
const ODBL = { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' }
const UNICODE = { name: 'Unicode License v3', url: 'https://www.unicode.org/license.txt' }

function getBundledLicense(name, packageName) {
  return { name, text: notices.texts[notices.assetTextIndexes[packageName]] }
}

const creditCover = (id, author, license) => ({
  id,
  author,
  license,
  isModified: true,
  assetDirectories: ['covers'],
})

/**
 * Credits by group. `id` names the subject; `license` has a `url` or a full `text`, and is null for
 * the public domain; `assetDirectories` are the directories of assets/ that the credit covers.
 */
export const CREDIT_GROUPS = {
  liveData: [
    { id: 'dailyImage', author: 'NASA APOD', url: 'https://apod.nasa.gov/' },
    { id: 'asteroids', author: 'NASA JPL, NeoWs', url: 'https://api.nasa.gov/' },
    { id: 'spaceWeather', author: 'NOAA SWPC', url: 'https://www.swpc.noaa.gov/' },
    { id: 'orbit', author: 'CelesTrak', url: 'https://celestrak.org/' },
    {
      id: 'launches',
      author: 'The Space Devs, Launch Library 2',
      url: 'https://thespacedevs.com/',
    },
    { id: 'translation', author: 'LibreTranslate', url: 'https://libretranslate.com/' },
  ],
  pictures: [
    {
      id: 'planets',
      author: '© 2010-2017 Solar System Scope (solarsystemscope.com/textures)',
      license: CC_BY_4,
      isModified: true,
      assetDirectories: ['covers', 'moon', 'planets', 'textures'],
    },
    {
      id: 'worldMap',
      author: 'NASA Visible Earth',
      license: null,
      isModified: true,
      assetDirectories: ['map', 'textures'],
    },
    creditCover('andromeda', 'LEE, HG731GZ', CC_BY_3),
    creditCover('pleiades', 'HG731GZ', CC_BY_3),
    creditCover('centaurusA', 'ESO', CC_BY_4),
    creditCover('cluster', 'ESO/G. Beccari', CC_BY_4),
    creditCover('rhoOphiuchi', 'ESO/S. Guisard', CC_BY_4),
    creditCover('nebulae', 'Dylan O’Donnell', null),
    creditCover('deepField', 'NASA', null),
    creditCover('rocket', 'SpaceX', null),
  ],
  catalogues: [
    {
      id: 'stars',
      author:
        'd3-celestial © 2015 Olaf Frohn; XHIP (Anderson & Francis, 2012), IAU, Wikipedia, VizieR, H. Frommert (SEDS)',
      license: getBundledLicense('BSD-3-Clause', 'd3-celestial'),
      isModified: true,
      assetDirectories: ['sky', 'textures'],
    },
    {
      id: 'cities',
      author: '© GeoNames (geonames.org)',
      license: CC_BY_4,
      isModified: true,
      assetDirectories: ['cities'],
    },
    {
      id: 'countries',
      author: 'CLDR © Unicode, Inc.',
      license: UNICODE,
      assetDirectories: ['cities'],
    },
    { id: 'timeZones', author: 'timezone-boundary-builder, © OpenStreetMap', license: ODBL },
  ],
  design: [
    {
      id: 'font',
      author: 'Baumans © 2011 Cyreal',
      license: getBundledLicense('SIL OFL 1.1', 'fontsource-baumans'),
      assetDirectories: ['licenses'],
    },
    {
      id: 'icons',
      author: 'Ionicons © Ionic',
      license: getBundledLicense('MIT', 'ionicons'),
      assetDirectories: ['licenses'],
    },
  ],
}

export const LIBRARIES = notices.libraries.map(({ name, license, textIndex }) => ({
  name,
  license: { name: license, text: notices.texts[textIndex] },
}))
