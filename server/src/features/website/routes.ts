import type { Feature } from '../access/api';

export const websiteRoutes: Feature = () => {};
