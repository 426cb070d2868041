import type { Feature } from '../access/api';

export const liveRoutes: Feature = () => {};
