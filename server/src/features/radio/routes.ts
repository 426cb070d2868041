import type { Feature } from '../access/api';

export const radioRoutes: Feature = () => {};
