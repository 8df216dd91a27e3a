/** The stored copy of the queries that saved spots need without a network. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';

const STORAGE_KEY = 'standpoint.offline';
/** Raise it when a stored response changes incompatibly. The next sync rebuilds the copy. */
const FORMAT_VERSION = 1;
/** Android cannot read back a row of 2 MB, and drafts share its 6 MB database with this one. */
const MAX_OFFLINE_BYTES = 1_800_000;
/** Leaves most of the limit to the spots, however large the collections are. */
const MAX_LIST_BYTES = 750_000;

export interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Returns the JSON of the queries that fit in `maxBytes`, the earlier ones first. */
function serializeWithin(queries: StoredQuery[], maxBytes: number) {
  const encoder = new TextEncoder();
  const texts: string[] = [];
  let byteCount = 0;
  for (const query of queries) {
    const text = JSON.stringify(query);
    const textByteCount = encoder.encode(text).length + ','.length;
    if (byteCount + textByteCount > maxBytes) continue;
    byteCount += textByteCount;
    texts.push(text);
  }
  return { texts, byteCount };
}

function formatRow(userId: string, queryTexts: string[]): string {
  return `{"version":${FORMAT_VERSION},"userId":"${userId}","queries":[${queryTexts.join(',')}]}`;
}

/** Replaces the copy. Each argument is in order of priority; what does not fit is left out. */
export function writeOfflineQueries(
  userId: string,
  listQueries: StoredQuery[],
  spotQueries: StoredQuery[],
): Promise<void> {
  const lists = serializeWithin(listQueries, MAX_LIST_BYTES);
  const remainingBytes = MAX_OFFLINE_BYTES - lists.byteCount - formatRow(userId, []).length;
  const spots = serializeWithin(spotQueries, remainingBytes);
  return AsyncStorage.setItem(STORAGE_KEY, formatRow(userId, [...lists.texts, ...spots.texts]));
}

/** Returns nothing for a copy that is unreadable, of another format or of another user. */
export async function readOfflineQueries(userId: string): Promise<StoredQuery[]> {
  try {
    const row = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
    if (row.version === FORMAT_VERSION && row.userId === userId) return row.queries;
  } catch (error) {
    console.warn(`${STORAGE_KEY} is unreadable and will be rebuilt`, error);
  }
  await deleteOfflineQueries();
  return [];
}

export function deleteOfflineQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
