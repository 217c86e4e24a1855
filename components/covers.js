export const COVERS = {
  astronomy: require('../assets/covers/astronomy.jpg'),
  cosmology: require('../assets/covers/cosmology.jpg'),
  'black-holes': require('../assets/covers/black-holes.jpg'),
  galaxies: require('../assets/covers/galaxies.jpg'),
  exoplanets: require('../assets/covers/exoplanets.jpg'),
  nebulae: require('../assets/covers/nebulae.jpg'),
  'space-exploration': require('../assets/covers/space-exploration.jpg'),
  astrobiology: require('../assets/covers/astrobiology.jpg'),
  'observation-techniques': require('../assets/covers/observation-techniques.jpg'),
  'space-technology': require('../assets/covers/space-technology.jpg'),
}
