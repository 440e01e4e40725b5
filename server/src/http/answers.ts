import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const compressors = {
  br: (bytes: Buffer) =>
    promisify(brotliCompress)(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 4, [constants.BROTLI_PARAM_LGWIN]: 18 },
    }),
  gzip: (bytes: Buffer) => promisify(gzip)(bytes),
};
export type Encoding = keyof typeof compressors;

/** A public answer that is serialised, tagged and compressed once, however often it is sent. */
export class Stored {
  readonly type: string;
  readonly bytes: Buffer;
  readonly etag: string;
  readonly #compressed: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(mediaType: string, text: string) {
    this.type = `${mediaType}; charset=utf-8`;
    this.bytes = Buffer.from(text);
    this.etag = `W/"${createHash('sha1').update(this.bytes).digest('base64url')}"`;
  }

  compressed(encoding: Encoding): Promise<Buffer> {
    // Copied, since zlib's result holds on to a whole 16 KB block.
    return (this.#compressed[encoding] ??= compressors[encoding](this.bytes).then((bytes) =>
      Buffer.from(bytes),
    ));
  }
}

export class Download {
  constructor(
    readonly fileName: string,
    readonly content: string,
  ) {}
}
