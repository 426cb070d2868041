import type { Feature } from '../access/api';

export const feedbackRoutes: Feature = () => {};
