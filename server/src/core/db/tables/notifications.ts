import type { Ddl } from '../ddl';

export interface NotificationsTables {}

export async function createNotificationsTables(_ddl: Ddl): Promise<void> {}
