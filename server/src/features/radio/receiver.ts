import type { ServerResponse } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import { SECOND } from '../../core/clock';
import { recordLinkResult } from '../../core/link-health';
import type { Services } from '../../core/services';
import type { RadioSettings } from '../../core/settings/radio';
import type { StationStream } from '../../links/radio/station';
import { Audience } from './audience';
import { TitleLog } from './title-log';

const TITLE_LIFETIME = 10 * SECOND;
/** A title from long ago is worse than none. */
const TITLE_MAX_AGE = 60 * SECOND;
const FIRST_TITLE_WAIT = 9 * SECOND;
/** Once the way to the stream is known, a slow station delays an answer by no more than this. */
const LATER_TITLE_WAIT = 1.5 * SECOND;
const PAUSE_AFTER_FAILURE = SECOND;

function pending<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((settle) => (resolve = settle));
  return { promise, resolve };
}

const newConnection = () => ({
  hangUp: new AbortController(),
  /** The listeners, and one more while a title is awaited. */
  users: 0,
  /** Null when the station gave no stream. */
  audience: pending<Audience | null>(),
  titled: pending<void>(),
});

type Connection = ReturnType<typeof newConnection>;

/** The one connection to a station. It is open only while somebody listens or waits for the title. */
export class Receiver {
  /** What phones open, or null when they need the relay. */
  directUrl: string | null;
  readonly log: TitleLog;
  private title: string | null = null;
  private titleAt: number | null = null;
  private connection: Connection | null = null;
  private previous: Promise<void> = Promise.resolve();
  private asking: Promise<void> | null = null;
  private closed = false;

  constructor(
    private readonly services: Services,
    readonly station: Pick<RadioSettings, 'streamUrl' | 'encoding'>,
  ) {
    this.directUrl = /^https:/i.test(station.streamUrl) ? station.streamUrl : null;
    this.log = new TitleLog(services, station.streamUrl);
  }

  async currentTitle(): Promise<string | null> {
    const age = this.titleAt === null ? Infinity : this.services.clock() - this.titleAt;
    if (age < TITLE_LIFETIME || this.closed) return this.title;
    if (age > TITLE_MAX_AGE) this.title = null;
    this.asking ??= this.awaitTitle().finally(() => (this.asking = null));
    const patience = this.titleAt === null ? FIRST_TITLE_WAIT : LATER_TITLE_WAIT;
    await Promise.race([this.asking, delay(patience, null, { ref: false })]);
    return this.title;
  }

  /** Streams to `response` until either side ends. False when the station gives no stream. */
  async relayTo(response: ServerResponse): Promise<boolean> {
    const connection = this.join();
    response.once('close', () => this.leave(connection));
    const audience = await connection.audience.promise;
    if (!audience || this.connection !== connection) return false;
    if (!response.destroyed) audience.add(response);
    return true;
  }

  close(): void {
    this.closed = true;
    this.connection?.hangUp.abort();
  }

  private async awaitTitle(): Promise<void> {
    const connection = this.join();
    await Promise.race([connection.titled.promise, delay(FIRST_TITLE_WAIT, null, { ref: false })]);
    this.titleAt = this.services.clock();
    this.leave(connection);
  }

  private join(): Connection {
    if (!this.connection) {
      const connection = (this.connection = newConnection());
      if (this.closed) connection.hangUp.abort();
      this.previous = this.previous.then(() => this.receive(connection));
    }
    this.connection.users += 1;
    return this.connection;
  }

  private leave(connection: Connection): void {
    if (--connection.users === 0) this.drop(connection);
  }

  private drop(connection: Connection): void {
    connection.hangUp.abort();
    if (this.connection === connection) this.connection = null;
  }

  private async receive(connection: Connection): Promise<void> {
    const { signal } = connection.hangUp;
    const { streamUrl, encoding } = this.station;
    const onDirectUrl = (url: string | null) => void (this.directUrl = url);
    let failed = false;
    try {
      const { openStation } = await import('../../links/radio/station');
      const streamed = await openStation(streamUrl, { encoding, signal, onDirectUrl }, (stream) =>
        this.play(connection, stream),
      );
      if (!streamed) await this.report(null);
    } catch (error) {
      failed = !signal.aborted;
      if (failed) this.title = null;
      if (failed) await this.report((error as Error).message);
    }
    this.drop(connection);
    connection.audience.resolve(null);
    connection.titled.resolve();
    // Every listener retries, and their tries should not become as many connections.
    if (failed) await delay(PAUSE_AFTER_FAILURE);
  }

  private async play(connection: Connection, { contentType, parts }: StationStream) {
    const audience = new Audience(contentType);
    connection.audience.resolve(audience);
    void this.report(null);
    let isTitled = false;
    try {
      for await (const part of parts) {
        if ('audio' in part) {
          await audience.play(part);
        } else {
          if (!isTitled || part.title !== this.title) this.log.add(part.title);
          [this.title, isTitled] = [part.title, true];
          connection.titled.resolve();
        }
        // For as long as the sound goes on, the title stands.
        if (isTitled) this.titleAt = this.services.clock();
      }
    } finally {
      if (this.connection === connection) this.connection = null;
      audience.end();
    }
    return true;
  }

  private async report(problem: string | null): Promise<void> {
    if (this.closed) return;
    const { store, log } = this.services;
    await store
      .write((tx) => recordLinkResult(tx, 'radio', problem))
      .catch((error: unknown) => log.error({ err: error }, 'radio health not saved'));
  }
}
