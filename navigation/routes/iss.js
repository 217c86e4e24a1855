export const issRoutes = {}
