export const TABS = [
  { name: 'HomeTab', rootRoute: 'Home', icon: 'home' },
  { name: 'ExploreTab', rootRoute: 'Explore', icon: 'planet' },
  { name: 'LearnTab', rootRoute: 'Learn', icon: 'book' },
  { name: 'QuizzesTab', rootRoute: 'Quizzes', icon: 'school' },
  { name: 'TonightTab', rootRoute: 'Tonight', icon: 'moon' },
]
