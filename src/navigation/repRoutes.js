export const repRoutes = {
  tabs: [],
  screens: {},
};
