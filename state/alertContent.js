import { getCompassPoint } from '../domain/sky/direction.js'

const CONTENT_CREATORS = {
  issPass(t, pass, time) {
    const direction = pass && t(`common:inDirection.${getCompassPoint(pass.startAzimuth)}`)
    return {
      title: t('alerts:issPass.title'),
      body: pass
        ? t('alerts:issPass.body', { time, direction })
        : t('alerts:issPass.bodyWithoutDirection', { time }),
      path: '/iss',
    }
  },
  launch: (t, { id, mission, vehicle }, time) => ({
    title: mission,
    body: t('alerts:launch.body', { vehicle, time }),
    path: `/launches/${encodeURIComponent(id)}`,
  }),
  plan: (t, { id, site }, time) => ({
    title: site,
    body: t('alerts:plan.body', { time }),
    path: `/sessions/${encodeURIComponent(id)}`,
  }),
}

/** `{ title, body, path }` for an event. It gives a clock time, since Android may deliver late. */
export function createAlertContent({ alert, subject, startTimeMs }, { t, formatTime }) {
  return CONTENT_CREATORS[alert.kind](t, subject, formatTime(startTimeMs))
}

export function createReminderContent(t) {
  return { title: t('alerts:daily.title'), body: t('alerts:daily.body'), path: '/challenge' }
}
