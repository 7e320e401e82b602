import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { RemoteError } from '../../services/RemoteConnector';

export interface RemoteFile {
  name: string;
  /** 0 when the server omits it. */
  byteLength: number;
  /** Empty when the server omits it. */
  etag: string;
}

export const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<propfind xmlns="DAV:"><prop><getetag/><getcontentlength/></prop></propfind>';

const propertiesSchema = z
  .object({ getetag: z.string().optional(), getcontentlength: z.string().optional() })
  .catch({});

const responseSchema = z.object({
  href: z.string(),
  propstat: z.array(z.object({ prop: propertiesSchema })).default([]),
});

const listingSchema = z.object({ multistatus: z.object({ response: z.array(responseSchema) }) });

function convertResponse({ href, propstat }: z.infer<typeof responseSchema>): RemoteFile {
  // A property that the server lacks is an empty element in a second propstat.
  function findProperty(name: 'getetag' | 'getcontentlength'): string {
    return propstat.map(({ prop }) => prop[name]).find(Boolean) ?? '';
  }
  return {
    // The app's own file names need no percent-decoding.
    name: href.slice(href.lastIndexOf('/') + 1),
    byteLength: Number(findProperty('getcontentlength')) || 0,
    // Apache marks an ETag as weak for one second after a write.
    etag: findProperty('getetag').replace(/^W\//, ''),
  };
}

/** Returns the files in a PROPFIND response. */
export function parseListing(xml: string): RemoteFile[] {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (tagName) => tagName === 'response' || tagName === 'propstat',
  });
  try {
    const { multistatus } = listingSchema.parse(parser.parse(xml));
    return multistatus.response.map(convertResponse).filter(({ name }) => name !== '');
  } catch (cause) {
    throw new RemoteError('notWebDav', 'The PROPFIND response is not a multistatus', { cause });
  }
}
