export const supervisorRoutes = {
  tabs: [],
  screens: {},
};
