import type { Feature } from '../access/api';

export const erasureRoutes: Feature = () => {};
