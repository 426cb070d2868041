import type { Ddl } from '../ddl';
import { createTrigger, dropTrigger } from '../triggers';

/** The one change that an entry allows: following a member whose id passed to a newcomer. */
async function letAuditFollowFormerMembers(ddl: Ddl): Promise<void> {
  const follows = (column: string) =>
    `coalesce(new."${column}" <> old."${column}" and new."${column}" like 'former:%', false)`;
  const message = `'auditEntries is append-only'`;
  await dropTrigger(ddl, 'auditEntries_no_update');
  await createTrigger(ddl, {
    name: 'auditEntries_no_update',
    after: 'update on "auditEntries"',
    when: `not (${follows('actorId')} or ${follows('targetUserId')})`,
    statements: [
      ddl.dialect === 'sqlite' ? `select raise(abort, ${message})` : `raise exception ${message}`,
    ],
  });
}

export async function up(ddl: Ddl): Promise<void> {
  const { table, index, run } = ddl;
  await run('alter table "users" add column "signInName" text');
  await run('alter table "users" add column "signInKey" text');
  await run(`alter table "users" add column "restrictions" text not null default ''`);
  await run('alter table "users" add column "idReused" integer not null default 0');
  await index('users', ['signInKey'], { where: '"signInKey" is not null' });
  await index('users', ['idReused'], { where: '"idReused" = 1' });

  const digests = { digest: 'text not null', userId: 'text not null', usedAt: 'bigint not null' };
  for (const name of ['knownDevices', 'usedCodes']) {
    await table(name, digests, ['digest']);
    await index(name, ['userId']);
    await index(name, ['usedAt']);
  }
  await letAuditFollowFormerMembers(ddl);
}
