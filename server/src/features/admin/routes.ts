import type { Feature } from '../access/api';

export const adminRoutes: Feature = () => {};
