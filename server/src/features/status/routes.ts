import type { Feature } from '../access/api';

export const statusRoutes: Feature = () => {};
