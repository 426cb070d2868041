import { setImmediate as nextTurn } from 'node:timers/promises';

import { CompiledQuery } from 'kysely';

import type { Clock } from '../clock';
import type { Hub } from '../hub';
import type { Log } from '../log';
import { isOutage } from './outage';
import type { Db, Dialect, Engine, Statement, Tx } from './store';

/**
 * A batch takes no new write after this long. On SQLite it holds up reads too. On PostgreSQL only
 * other writes wait, and each commit costs several round trips.
 */
const BATCH_BUDGET_MS: Record<Dialect, number> = { sqlite: 10, postgres: 25 };

const savepoint = (sql: string): Statement => ({ ...CompiledQuery.raw(sql), isSavepoint: true });
const SAVEPOINT = savepoint('savepoint one_write');
const RELEASE = savepoint('release savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to savepoint one_write');

/** The two queues take turns, so that a member's write waits for one commit of bulk work at most. */
const QUEUES = ['prompt', 'bulk'] as const;
type Queue = (typeof QUEUES)[number];

interface Write {
  work(tx: Tx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Group commit: waiting writes share one transaction and one flush to disk, each under its own
 * savepoint. Transactions exclude each other, so sequence ids become visible in order.
 */
export class Writer {
  private readonly queues: Record<Queue, Write[]> = { prompt: [], bulk: [] };
  private draining: Promise<void> | undefined;

  constructor(
    private readonly engine: Engine,
    private readonly clock: Clock,
    private readonly hub: Hub,
    private readonly log: Log,
  ) {}

  write<Result>(queue: Queue, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      this.queues[queue].push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    const queues = QUEUES.map((queue) => this.queues[queue]);
    while (queues.some((waiting) => waiting.length > 0)) {
      for (const waiting of queues) {
        await nextTurn();
        if (waiting.length > 0) await this.commitBatch(waiting);
      }
    }
    this.draining = undefined;
  }

  private async commitBatch(waiting: Write[]): Promise<void> {
    const batch: Write[] = [];
    const endings: (() => void)[] = [];
    try {
      await this.engine.exclusively(async (db) => {
        const deadline = performance.now() + BATCH_BUDGET_MS[this.engine.dialect];
        do {
          const write = waiting.shift()!;
          batch.push(write);
          endings.push(await this.attempt(db, write));
        } while (waiting.length > 0 && performance.now() < deadline);
      });
    } catch (error) {
      // No transaction could be started, so the waiting writes fail together instead of one by one.
      for (const write of batch.length > 0 ? batch : waiting.splice(0)) write.reject(error);
      return;
    }
    for (const ending of endings) ending();
  }

  /** Returns what to do once the batch is committed. */
  private async attempt(db: Db, write: Write): Promise<() => void> {
    const events: ((hub: Hub) => void)[] = [];
    await db.executeQuery(SAVEPOINT);
    try {
      const result = await write.work({
        db,
        now: this.clock(),
        afterCommit: (publish) => void events.push(publish),
      });
      await db.executeQuery(RELEASE);
      return () => {
        for (const publish of events) this.publish(publish);
        write.resolve(result);
      };
    } catch (error) {
      if (isOutage(error)) throw error;
      await db.executeQuery(UNDO);
      await db.executeQuery(RELEASE);
      return () => write.reject(error);
    }
  }

  private publish(event: (hub: Hub) => void): void {
    try {
      event(this.hub);
    } catch (error) {
      this.log.error({ err: error }, 'event failed');
    }
  }
}
