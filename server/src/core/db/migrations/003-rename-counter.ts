import type { Ddl } from '../ddl';
import { createTrigger } from '../triggers';

export const up = (ddl: Ddl): Promise<void> =>
  createTrigger(ddl, {
    name: 'users_renames_counted',
    after: 'update of "username" on "users"',
    when: 'new."username" <> old."username"',
    statements: [
      `insert into "sharedValues" ("key", "value") values ('renames', '1') on conflict ("key")
       do update set "value" = cast(cast("sharedValues"."value" as bigint) + 1 as text)`,
    ],
  });
