// The map's SVG coordinates are degrees: x is the longitude and y is the negated latitude.
export const MAP_BOUNDS = { x: -180, y: -90, width: 360, height: 180 }
export const MAP_VIEW_BOX = Object.values(MAP_BOUNDS).join(' ')

export function projectToMap({ latitude, longitude }) {
  return { cx: longitude, cy: -latitude }
}

/** SVG path data for a list of lines or polygons. */
export function createMapPath(pointLists) {
  const formatPoint = ({ latitude, longitude }) =>
    `${longitude.toFixed(2)} ${(-latitude).toFixed(2)}`
  return pointLists.map((points) => `M${points.map(formatPoint).join('L')}`).join('')
}
