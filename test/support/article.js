import { fireEvent, screen } from '@testing-library/react-native'

import { advanceClock } from './renderApp.js'

/** Scrolls the open article, which is 1,000 pt taller than its viewport, to `percent`. */
export async function scrollArticle(percent) {
  fireEvent.scroll(screen.getByTestId('article-scroll'), {
    nativeEvent: {
      contentOffset: { y: percent * 10 },
      contentSize: { height: 1700 },
      layoutMeasurement: { height: 700 },
    },
  })
  await advanceClock()
}
