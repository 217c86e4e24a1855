import { mapApod } from '../../../server/upstreams/apod.js'
import { ASSET_ORIGIN, buildApodEntry } from '../support/upstreamBodies.js'

function mapEntry(fields) {
  return mapApod(buildApodEntry(fields), '2027-01-10', '2027-01-10T12:00:00Z')
}

test('mapApod rejects an entry of another date', () => {
  expect(() => mapEntry({ date: '2027-01-09' })).toThrow('expected 2027-01-10, received 2027-01-09')
})

test.each([
  ['<b>Explanation:&nbsp;</b> <b>Explanation</b> : Stars , dust ( gas ).', 'Stars, dust (gas).'],
  ['One.<br> <br>Two.<br><br><b>Follow APOD:</b> online', 'One.\n\nTwo.'],
  ['One.<br><strong>Tomorrow’s&nbsp;picture: </strong>two', 'One.'],
  ['Mass &lt; .5 suns<script>alert(1)</script>', 'Mass < .5 suns'],
  ['', ''],
])('mapApod converts the explanation %j', (explanation, expected) => {
  expect(mapEntry({ explanation }).explanation).toBe(expected)
})

test.each([
  ['<b>A Title <br /> Credit:</b> NASA', 'NASA'],
  ['Image Credit &amp; Copyright: ESA', 'ESA'],
  ['NASA; <em>Music Credit:</em> ESA', 'NASA; Music Credit: ESA'],
  ['', null],
])('mapApod converts the credit %j', (credit, expected) => {
  expect(mapEntry({ credit }).credit).toBe(expected)
})

test.each([
  [`${ASSET_ORIGIN}/content/dam/a.jpg?w=5000`, `${ASSET_ORIGIN}/dynamicimage/assets/a.jpg?w=1280`],
  [`${ASSET_ORIGIN}/dynamicimage/assets/a.gif`, `${ASSET_ORIGIN}/content/dam/a.gif`],
  ['http://apod.nasa.gov/a.jpg', 'https://apod.nasa.gov/a.jpg'],
])('mapApod converts hdurl %s', (hdurl, expected) => {
  expect(mapEntry({ hdurl }).url).toBe(expected)
})

test.each(['', `${ASSET_ORIGIN}/misc/news-thumbnail.png?w=594`, 'javascript:alert(1)'])(
  'mapApod takes the image from basic_html when hdurl is %j',
  (hdurl) => {
    const entry = { hdurl, basic_html: `<IMG SRC="${ASSET_ORIGIN}/content/dam/b.gif">` }
    expect(mapEntry(entry).url).toBe(`${ASSET_ORIGIN}/content/dam/b.gif`)
  }
)

test('mapApod links a video without a still to its article', () => {
  expect(mapEntry({ media_type: 'video', hdurl: '' })).toMatchObject({
    mediaType: 'video',
    url: 'https://science.nasa.gov/image-article/stars-and-dust/',
    thumbnailUrl: null,
  })
})
