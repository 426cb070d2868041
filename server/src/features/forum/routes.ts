import type { Feature } from '../access/api';

export const forumRoutes: Feature = () => {};
