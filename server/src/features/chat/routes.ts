import type { Feature } from '../access/api';

export const chatRoutes: Feature = () => {};
