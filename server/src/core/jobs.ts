import { setImmediate as nextTurn } from 'node:timers/promises';

import { HOUR } from './clock';
import type { Store, Tx } from './db/store';
import type { Log } from './log';

interface JobOptions {
  /** By default a job runs on one instance at a time. */
  onEveryInstance?: boolean;
  /** By default a job also runs as soon as the server listens. */
  waitFirst?: boolean;
}

interface Job extends JobOptions {
  interval: () => number;
  work: (stopping: AbortSignal) => Promise<unknown>;
  running: Promise<void>;
  queued?: Promise<void>;
  timer?: NodeJS.Timeout;
}

/** Recurring work. A job never overlaps itself, and a failure is logged and tried again. */
export class Jobs {
  private readonly jobs = new Map<string, Job>();
  private readonly stopping = new AbortController();
  private started = false;

  constructor(
    private readonly store: Store,
    private readonly log: Log,
  ) {}

  every(
    name: string,
    interval: number | (() => number),
    work: Job['work'],
    options: JobOptions = {},
  ): void {
    this.jobs.set(name, {
      ...options,
      interval: typeof interval === 'number' ? () => interval : interval,
      work,
      running: Promise.resolve(),
    });
  }

  /** Retention: `removeSome` deletes a bounded number of old rows, and is repeated until none is left. */
  prune(name: string, removeSome: (tx: Tx) => Promise<number>): void {
    this.every(`prune ${name}`, HOUR, async (stopping) => {
      while (!stopping.aborted && (await this.store.writeSlice(removeSome)) > 0) await nextTurn();
    });
  }

  /** Runs a job now, or as soon as its current run ends. */
  run(name: string): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}.`);
    job.queued ??= job.running.then(() => {
      job.queued = undefined;
      job.running = this.attempt(name, job);
      return job.running;
    });
    return job.queued;
  }

  start(): void {
    this.started = true;
    for (const [name, job] of this.jobs) {
      if (job.waitFirst) this.schedule(name, job);
      else void this.run(name);
    }
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    for (const job of this.jobs.values()) clearTimeout(job.timer);
    await Promise.all([...this.jobs.values()].map((job) => job.running));
  }

  private async attempt(name: string, job: Job): Promise<void> {
    const { signal } = this.stopping;
    if (signal.aborted) return;
    try {
      if (job.onEveryInstance || (await this.store.isLeader())) await job.work(signal);
    } catch (error) {
      if (!signal.aborted) this.log.error({ err: error, job: name }, 'job failed');
    }
    if (this.started && !signal.aborted) this.schedule(name, job);
  }

  private schedule(name: string, job: Job): void {
    clearTimeout(job.timer);
    job.timer = setTimeout(() => void this.run(name), job.interval());
  }
}
