import type { ServerResponse } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import type { AudioPart } from '../../links/radio/parts';

/** A write costs the same whatever its size, so sound goes out in batches. */
const BATCH_MS = 250;
/** Far above any live station. One that sends more is made to wait. */
const MAX_BATCH_BYTES = 512 * 1024;
/** Players start at once when they are handed a few seconds of the past. */
const BURST_BYTES = 64 * 1024;
/** Half a minute at 128 kbit/s, beyond what the system buffers. All listeners share these bytes. */
const MAX_BACKLOG_BYTES = 512 * 1024;

/** Passes one connection's sound on to everyone who listens to it. */
export class Audience {
  /** Each listener, with the backlog that it may have. */
  private readonly listeners = new Map<ServerResponse, number>();
  private headers: Buffer[] = [];
  private burst: Buffer[] = [];
  private burstBytes = 0;
  private batch: AudioPart[] = [];
  private batchBytes = 0;
  private sending: Promise<void> | null = null;

  constructor(private readonly contentType: string) {}

  add(response: ServerResponse): void {
    // Players expect a body that simply lasts until the connection closes.
    response.removeHeader('transfer-encoding');
    response.writeHead(200, {
      'content-type': this.contentType,
      'cache-control': 'no-store, no-transform',
      'x-content-type-options': 'nosniff',
      'x-accel-buffering': 'no',
      'accept-ranges': 'none',
      connection: 'close',
    });
    response.flushHeaders();
    response.cork();
    for (const audio of [...this.headers, ...this.burst]) response.write(audio);
    this.listeners.set(response, MAX_BACKLOG_BYTES + response.writableLength);
    response.uncork();
    response.once('close', () => this.listeners.delete(response));
  }

  /** Resolves when there is room for more. */
  async play(part: AudioPart): Promise<void> {
    this.batch.push(part);
    this.batchBytes += part.audio.length;
    this.sending ??= delay(BATCH_MS).then(() => this.send());
    if (this.batchBytes >= MAX_BATCH_BYTES) await this.sending;
  }

  /** The station is gone. Players retry by themselves. */
  end(): void {
    this.send();
    for (const response of this.listeners.keys()) {
      // A polite close would wait for ever behind a listener that has stopped reading.
      response.setTimeout(5000, () => response.destroy()).end();
    }
    this.listeners.clear();
  }

  private send(): void {
    const parts = this.batch;
    [this.batch, this.batchBytes, this.sending] = [[], 0, null];
    if (parts.length === 0) return;
    const audio = Buffer.concat(parts.map((part) => part.audio));
    for (const [response, allowed] of this.listeners) {
      if (response.writableLength > allowed) response.destroy();
      else response.write(audio);
    }
    for (const part of parts) this.keepForLateJoiners(part);
  }

  private keepForLateJoiners({ audio, header }: AudioPart): void {
    if (header === 'first') [this.headers, this.burst, this.burstBytes] = [[], [], 0];
    if (header) return void this.headers.push(audio);
    this.burst.push(audio);
    this.burstBytes += audio.length;
    while (this.burstBytes - this.burst[0]!.length >= BURST_BYTES) {
      this.burstBytes -= this.burst.shift()!.length;
    }
  }
}
