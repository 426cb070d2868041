import type { Feature } from '../access/api';

export const crashRoutes: Feature = () => {};
