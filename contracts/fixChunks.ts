import { filterFix, type Fix, type FixFilterState, type RawFix } from './fixes';
import { MINUTE_MS, SECOND_MS } from './time';

export const CHUNK_DURATION_MS = 10 * MINUTE_MS;

type FixTuple = [
  ts: number,
  lat: number,
  lng: number,
  speedKmh: number | null,
  headingDeg: number | null,
];

export interface FixChunkDocument {
  startAt: Date;
  /**
   * JSON-encoded FixTuple values, keyed by seconds after `startAt`. The keys make a
   * merge idempotent, and one string per fix is far cheaper to store than five values.
   */
  fixes: Record<string, string>;
}

export function getChunkStartMs(ts: number): number {
  return ts - (ts % CHUNK_DURATION_MS);
}

export function encodeChunks(rawFixes: RawFix[]): FixChunkDocument[] {
  const chunksByStartMs = new Map<number, FixChunkDocument>();
  for (const { ts, lat, lng, speedKmh, headingDeg } of rawFixes) {
    const startMs = getChunkStartMs(ts);
    const chunk = chunksByStartMs.get(startMs) ?? {
      startAt: new Date(startMs),
      fixes: {},
    };
    const tuple: FixTuple = [ts, lat, lng, speedKmh, headingDeg];
    chunk.fixes[Math.floor((ts - startMs) / SECOND_MS)] = JSON.stringify(tuple);
    chunksByStartMs.set(startMs, chunk);
  }
  return [...chunksByStartMs.values()];
}

function decodeFix(encodedFix: string): RawFix {
  const [ts, lat, lng, speedKmh, headingDeg]: FixTuple = JSON.parse(encodedFix);
  return { ts, lat, lng, speedKmh, headingDeg };
}

/** Returns the fixes of `chunks` in time order, without unconfirmed jumps. */
export function decodeChunks(chunks: Pick<FixChunkDocument, 'fixes'>[]): Fix[] {
  const rawFixes = chunks
    .flatMap(chunk => Object.values(chunk.fixes).map(decodeFix))
    .sort((first, second) => first.ts - second.ts);
  const fixes: Fix[] = [];
  let state: FixFilterState = { lastFix: null, unconfirmedJump: null };
  for (const rawFix of rawFixes) {
    const result = filterFix(state, rawFix);
    state = result.state;
    fixes.push(...result.fixes);
  }
  return fixes;
}
