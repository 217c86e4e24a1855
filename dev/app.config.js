// The dev client is built from the root configuration; this project only serves it JavaScript.
export default {
  name: 'Space Guide (dev)',
  slug: 'space-guide-quiz',
  scheme: 'spaceguide',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  web: { bundler: 'metro' },
}
