import type { Feature } from '../access/api';

export const pageRoutes: Feature = () => {};
