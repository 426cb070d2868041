/** Gives a text's bytes, or null if the code page cannot spell it. */
type Encoder = (text: string) => Buffer | null;

/** Null for a code page of unknown name. The tables load only where a community uses them. */
export async function encoderFor(codePage: string | null | undefined): Promise<Encoder | null> {
  if (!codePage) return (text) => Buffer.from(text);
  const { default: iconv } = await import('iconv-lite');
  if (!iconv.encodingExists(codePage)) return null;
  return (text) => {
    const bytes = Buffer.from(iconv.encode(text, codePage));
    // A missing letter becomes "?", which would let any other missing letter stand in for it.
    return iconv.decode(bytes, codePage) === text ? bytes : null;
  };
}
