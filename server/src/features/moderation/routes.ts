import type { Feature } from '../access/api';

export const moderationRoutes: Feature = () => {};
