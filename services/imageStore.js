export const imageStore = {}
