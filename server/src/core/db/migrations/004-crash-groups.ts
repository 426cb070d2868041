import type { Ddl } from '../ddl';

/** With this index, grouping crashes reads no stack trace. */
export const up = ({ index }: Ddl): Promise<void> =>
  index('crashReports', ['groupKey', 'device', 'createdAt', 'fatal']);
