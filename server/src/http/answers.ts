import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants, gzip } from 'node:zlib';
import pLimit from 'p-limit';

export const encodings = ['br', 'gzip', 'identity'] as const;
export type Encoding = (typeof encodings)[number];

// Each compressor holds megabytes, and a change to the catalogue wants dozens at once.
const twoAtATime = pLimit(2);
const params = { [constants.BROTLI_PARAM_QUALITY]: 4, [constants.BROTLI_PARAM_LGWIN]: 18 };

/** Copies the result, which would otherwise hold on to a whole 16 KB block of zlib's. */
const inZlib = async (work: () => Promise<Buffer>): Promise<Buffer> =>
  Buffer.from(await twoAtATime(work));

/**
 * A public answer that is serialised, tagged and compressed once, however often it is sent. It is
 * kept as Brotli, a tenth of the size, and in another encoding only once a client wants that.
 */
export class Stored {
  readonly type: string;
  readonly etag: string;
  /** In bytes, before compression. */
  readonly size: number;
  readonly #bodies: { br: Promise<Buffer> } & Partial<Record<Encoding, Promise<Buffer>>>;

  constructor(mediaType: string, text: string) {
    const bytes = Buffer.from(text);
    this.type = `${mediaType}; charset=utf-8`;
    this.etag = `W/"${createHash('sha1').update(bytes).digest('base64url')}"`;
    this.size = bytes.length;
    this.#bodies = { br: inZlib(() => promisify(brotliCompress)(bytes, { params })) };
  }

  body(encoding: Encoding): Promise<Buffer> {
    return (this.#bodies[encoding] ??= this.#bodies.br.then((br) =>
      inZlib(async () => {
        const bytes = await promisify(brotliDecompress)(br);
        return encoding === 'gzip' ? promisify(gzip)(bytes) : bytes;
      }),
    ));
  }
}

export class Download {
  constructor(
    readonly fileName: string,
    readonly content: string,
  ) {}
}
