import alerts from './alerts.js'
import backup from './backup.js'
import common from './common.js'
import dailyImage from './dailyImage.js'
import home from './home.js'
import iss from './iss.js'
import learn from './learn.js'
import legal from './legal.js'
import live from './live.js'
import location from './location.js'
import paywall from './paywall.js'
import planner from './planner.js'
import progress from './progress.js'
import quiz from './quiz.js'
import sessions from './sessions.js'
import settings from './settings.js'
import sky from './sky.js'
import solarSystem from './solarSystem.js'

export default {
  alerts,
  backup,
  common,
  dailyImage,
  home,
  iss,
  learn,
  legal,
  live,
  location,
  paywall,
  planner,
  progress,
  quiz,
  sessions,
  settings,
  sky,
  solarSystem,
}
