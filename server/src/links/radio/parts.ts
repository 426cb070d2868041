export interface AudioPart {
  audio: Buffer;
  /** Set on what a player needs before any later sound. The `first` outdates all before it. */
  header?: 'first' | 'next';
}

/** A title comes early in every stream, and is null where the station names none. */
export type StreamPart = AudioPart | { title: string | null };
