import type { Feature } from '../access/api';

export const pushRoutes: Feature = () => {};
