/** The icon and theme colour of each target type. */
export const TARGET_STYLES = {
  moon: { icon: 'moon', tone: 'secondary' },
  planet: { icon: 'planet', tone: 'warning' },
  satellite: { icon: 'rocket', tone: 'accentText' },
  shower: { icon: 'sparkles', tone: 'violet' },
  messier: { icon: 'star', tone: 'sky' },
  custom: { icon: 'locate', tone: 'muted' },
}
