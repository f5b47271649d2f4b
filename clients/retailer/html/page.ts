import '@kayahr/text-encoding/encodings/iso-8859-2';
import '@kayahr/text-encoding/encodings/iso-8859-15';
import '@kayahr/text-encoding/encodings/windows-1250';
import '@kayahr/text-encoding/encodings/windows-1251';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder as LegacyDecoder } from '@kayahr/text-encoding/no-encodings';

export type Page = {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
  url: URL;
};

type Decoder = {
  decode: (
    bytes: Uint8Array<ArrayBuffer>,
    options: { stream: boolean },
  ) => string;
};

const META_SEARCH_BYTES = 4096;
const HEADER_CHARSET = /charset\s*=\s*["']?([\w-]+)/i;
const META_CHARSET = /<meta\s[^>]*charset\s*=\s*["']?([\w-]+)/i;
const UTF8_MARK = [0xef, 0xbb, 0xbf];

function declaredCharset({ bytes, contentType }: Page): string | undefined {
  // As in browsers, a byte order mark outranks a server's default header.
  if (UTF8_MARK.every((byte, index) => bytes[index] === byte)) return 'utf-8';
  const start = new TextDecoder().decode(bytes.subarray(0, META_SEARCH_BYTES));
  return (HEADER_CHARSET.exec(contentType) ?? META_CHARSET.exec(start))?.[1];
}

/** Hermes decodes only UTF-8, which also keeps any other page's digits. */
export function decoderFor(page: Page): Decoder {
  try {
    return new LegacyDecoder(declaredCharset(page));
  } catch {
    // The library knows only the encodings imported above.
    return new TextDecoder();
  }
}
