export const solarSystemRoutes = {}
