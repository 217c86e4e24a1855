export default {
  name: 'Space Guide',
  slug: 'space-guide-quiz',
  scheme: 'spaceguide',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
}
