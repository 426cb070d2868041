import type { Feature } from '../access/api';

export const ignoreRoutes: Feature = () => {};
