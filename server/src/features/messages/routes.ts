import type { Feature } from '../access/api';

export const messageRoutes: Feature = () => {};
