export const comparisonRoutes = {};
