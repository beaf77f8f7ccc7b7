import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { ChangePage } from '@standfast/domain';
import { LRUCache } from 'lru-cache';

/** Holds the first download of a territory with 300,000 records. */
const MAX_CACHE_BYTES = 32 * 1024 * 1024;
/** Limits the age of a page's `remainingCount`, which its key does not cover. */
const PAGE_LIFETIME_MS = 10 * 60 * 1000;

type PageReader = () => Promise<ChangePage>;

export interface PageCache {
  /** Concurrent calls with one key share one call of `readPage`. */
  getGzippedPage: (cacheKey: string, readPage: PageReader) => Promise<Buffer>;
}

/** After a network outage, hundreds of phones ask for the same pages of the change feed. */
export function createPageCache(): PageCache {
  const cache = new LRUCache<string, Buffer, PageReader>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: content => content.length,
    ttl: PAGE_LIFETIME_MS,
    // Otherwise the eviction of a page that is being read would fail its requests.
    ignoreFetchAbort: true,
    fetchMethod: async (_cacheKey, _stalePage, { context: readPage }) =>
      promisify(gzip)(JSON.stringify(await readPage())),
  });
  return {
    getGzippedPage: (cacheKey, readPage) =>
      cache.forceFetch(cacheKey, { context: readPage }),
  };
}
