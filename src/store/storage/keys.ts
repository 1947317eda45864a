import type { SliceName } from '../local/localState';

/** The first five hex digits of a UUIDv7 span 3.1 days. */
const PAGE_ID_LENGTH = 5;
/** The first three span 256 pages, or 2.2 years. */
const SEGMENT_ID_LENGTH = 3;

export const FORMAT_KEY = 'format';
export const JOURNAL_KEY = 'journal';
export const CATALOG_KEY = 'catalog';

export const KEY_PREFIXES = {
  destination: 'destination/',
  page: 'page/',
  segment: 'index/segment/',
  root: 'index/root/',
  device: 'device/',
  outbox: 'device/outbox/',
  quarantine: 'quarantine/',
} as const;

export function getPageId(tripId: string): string {
  return tripId.slice(0, PAGE_ID_LENGTH);
}

export function getSegmentId(pageId: string): string {
  return pageId.slice(0, SEGMENT_ID_LENGTH);
}

export function getDestinationKey(destinationId: string): string {
  return KEY_PREFIXES.destination + destinationId;
}

export function getPageKey(pageId: string): string {
  return KEY_PREFIXES.page + pageId;
}

export function getSegmentKey(
  destinationId: string,
  segmentId: string,
): string {
  return `${KEY_PREFIXES.segment}${destinationId}/${segmentId}`;
}

export function getRootKey(destinationId: string): string {
  return KEY_PREFIXES.root + destinationId;
}

export function getOutboxKey(sequence: number): string {
  return KEY_PREFIXES.outbox + sequence;
}

/** Settings are restored to a new phone; the other slices are not. */
export function getSliceKey(sliceName: SliceName): string {
  return sliceName === 'settings' ? sliceName : KEY_PREFIXES.device + sliceName;
}

export function isDeviceKey(key: string): boolean {
  return key.startsWith(KEY_PREFIXES.device);
}

export function isDerivedKey(key: string): boolean {
  return (
    key === CATALOG_KEY ||
    key.startsWith(KEY_PREFIXES.segment) ||
    key.startsWith(KEY_PREFIXES.root)
  );
}

/** The suffixes of the `keys` that start with `prefix`. */
export function listKeySuffixes(keys: string[], prefix: string): string[] {
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
