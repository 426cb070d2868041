import { hash } from 'node:crypto';

import type { RadioStation } from '@rpg/contract/radio';

import { DAY, toIso } from '../../core/clock';
import { sharedValue } from '../../core/db/shared-value';
import type { Db, Tx } from '../../core/db/store';
import type { Services } from '../../core/services';

const SHOWN = 10;
const KEPT = SHOWN + 1;

interface HeardTitle {
  title: string;
  at: number;
}

const stored = sharedValue<{ station: string; titles: HeardTitle[] }>('radio.titles');

/** A station's last titles, which all instances share. */
export class TitleLog {
  private readonly station: string;
  private unsaved: HeardTitle[] = [];

  constructor(
    private readonly services: Services,
    streamUrl: string,
  ) {
    // The address may hold a password.
    this.station = hash('sha256', streamUrl);
  }

  add(title: string | null): void {
    if (title === null) return;
    const { clock, store, log } = this.services;
    const isSaveDue = this.unsaved.length > 0;
    this.unsaved = [...this.unsaved, { title, at: clock() }].slice(-KEPT);
    if (isSaveDue) return;
    store
      .write((tx) => this.save(tx))
      .catch((error: unknown) => {
        this.unsaved = [];
        log.error({ err: error }, 'radio titles not saved');
      });
  }

  /** Newest first, without the one that is playing. */
  async before(playing: string | null): Promise<RadioStation['lastTitles']> {
    const titles = await this.read(this.services.store.db);
    // The one that is playing may not be saved yet.
    return titles
      .slice(titles[0]?.title === playing ? 1 : 0)
      .slice(0, SHOWN)
      .map(({ title, at }) => ({ title, at: toIso(at) }));
  }

  private async read(db: Db): Promise<HeardTitle[]> {
    const held = await stored.read(db);
    const since = this.services.clock() - DAY;
    return held?.station === this.station ? held.titles.filter(({ at }) => at > since) : [];
  }

  private async save(tx: Tx): Promise<void> {
    const titles = await this.read(tx.db);
    for (const heard of this.unsaved.splice(0)) {
      if (heard.title !== titles[0]?.title) titles.unshift(heard);
    }
    await stored.write(tx, { station: this.station, titles: titles.slice(0, KEPT) });
  }
}
