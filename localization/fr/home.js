export default {
  title: 'Space Guide',
}
