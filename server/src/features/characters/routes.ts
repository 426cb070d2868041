import type { Feature } from '../access/api';

export const characterRoutes: Feature = () => {};
