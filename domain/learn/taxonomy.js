export const LANGUAGES = ['en', 'fr', 'es', 'it']

export const CATEGORIES = [
  'astronomy',
  'cosmology',
  'black-holes',
  'galaxies',
  'exoplanets',
  'nebulae',
  'space-exploration',
  'astrobiology',
  'observation-techniques',
  'space-technology',
]

export const LEVELS = ['beginner', 'intermediate', 'advanced', 'expert']

export const ARTICLES_PER_LEVEL = 6
export const QUESTIONS_PER_ARTICLE = 5
