import type { Feature } from '../access/api';

export const notificationRoutes: Feature = () => {};
