export const learningRoutes = {
  Home: {
    tab: 'HomeTab',
    path: '',
    getComponent: () => require('../../screens/home/HomeScreen.js').default,
  },
  Settings: {
    tab: 'HomeTab',
    path: 'settings',
    getComponent: () => require('../../screens/settings/SettingsScreen.js').default,
  },
  Progress: {
    tab: 'HomeTab',
    path: 'progress',
    getComponent: () => require('../../screens/progress/ProgressScreen.js').default,
  },
  Learn: {
    tab: 'LearnTab',
    path: 'learn',
    getComponent: () => require('../../screens/learn/LearnScreen.js').default,
  },
  Category: {
    tab: 'LearnTab',
    path: 'learn/:category',
    getComponent: () => require('../../screens/learn/CategoryScreen.js').default,
  },
  Bookmarks: {
    tab: 'LearnTab',
    path: 'bookmarks',
    getComponent: () => require('../../screens/learn/BookmarksScreen.js').default,
  },
  Article: {
    tab: 'LearnTab',
    coversTabs: true,
    path: 'article/:articleId',
    getComponent: () => require('../../screens/learn/ArticleScreen.js').default,
  },
  Quizzes: {
    tab: 'QuizzesTab',
    path: 'quizzes',
    getComponent: () => require('../../screens/quiz/QuizzesScreen.js').default,
  },
  QuizRun: {
    coversTabs: true,
    path: 'quiz/:category/:level',
    getComponent: () => require('../../screens/quiz/QuizRunScreen.js').default,
  },
  DailyChallenge: {
    coversTabs: true,
    path: 'challenge',
    getComponent: () => require('../../screens/quiz/DailyChallengeScreen.js').default,
  },
  Review: {
    coversTabs: true,
    path: 'review',
    getComponent: () => require('../../screens/quiz/ReviewScreen.js').default,
  },
}
