export const otherRoutes = require.context('../src/app', true, /\.tsx$/);
