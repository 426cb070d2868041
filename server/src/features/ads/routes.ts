import type { Feature } from '../access/api';

export const adRoutes: Feature = () => {};
