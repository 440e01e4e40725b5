import { createHash } from 'node:crypto';
import { brotliCompressSync, brotliDecompressSync, constants, gzipSync } from 'node:zlib';

export const encodings = ['br', 'gzip', 'identity'] as const;
export type Encoding = (typeof encodings)[number];

// About as fast as making the JSON. Not on zlib's threads, each of which would keep megabytes.
const params = { [constants.BROTLI_PARAM_QUALITY]: 4, [constants.BROTLI_PARAM_LGWIN]: 18 };

/** A small Buffer is a slice of a shared block, and would keep all of that block alive. */
const ownCopy = (bytes: Buffer): Buffer => Buffer.from(new Uint8Array(bytes).buffer);

/**
 * A public answer that is serialised, tagged and compressed once, however often it is sent. It is
 * kept as Brotli, a tenth of the size, and in another encoding only once a client wants that.
 */
export class Stored {
  readonly type: string;
  readonly etag: string;
  /** In bytes, before compression. */
  readonly size: number;
  readonly #bodies: { br: Buffer } & Partial<Record<Encoding, Buffer>>;

  constructor(mediaType: string, text: string) {
    const bytes = Buffer.from(text);
    this.type = `${mediaType}; charset=utf-8`;
    this.etag = `W/"${createHash('sha1').update(bytes).digest('base64url')}"`;
    this.size = bytes.length;
    this.#bodies = { br: ownCopy(brotliCompressSync(bytes, { params })) };
  }

  body(encoding: Encoding): Buffer {
    const kept = this.#bodies[encoding];
    if (kept) return kept;
    const bytes = brotliDecompressSync(this.#bodies.br);
    return (this.#bodies[encoding] = ownCopy(encoding === 'gzip' ? gzipSync(bytes) : bytes));
  }
}

export class Download {
  constructor(
    readonly fileName: string,
    readonly content: string,
  ) {}
}
