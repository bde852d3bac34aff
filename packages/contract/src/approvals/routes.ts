export const approvalRoutes = {};
