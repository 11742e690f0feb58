import type {
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { logFailure } from './errors';

const PAGE_SIZE = 200;
const MAX_CONCURRENCY = 20;

async function* readPages<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

/** A document that fails is logged and stays due; it never blocks the others. */
export async function processDocuments<Data>(
  query: Query<Data>,
  processDocument: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  const limitConcurrency = pLimit(MAX_CONCURRENCY);
  for await (const snapshots of readPages(query)) {
    await Promise.all(
      snapshots.map(snapshot =>
        limitConcurrency(processDocument, snapshot).catch(error =>
          logFailure(`processing ${snapshot.ref.path}`, error),
        ),
      ),
    );
  }
}

/** Commits one batch per page, and rejects if any batch fails. */
export async function writeDocuments<Data>(
  query: Query<Data>,
  addWrite: (batch: WriteBatch, snapshot: QueryDocumentSnapshot<Data>) => void,
): Promise<void> {
  for await (const snapshots of readPages(query)) {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => addWrite(batch, snapshot));
    await batch.commit();
  }
}

export function deleteDocuments<Data>(query: Query<Data>): Promise<void> {
  return writeDocuments(query, (batch, snapshot) => batch.delete(snapshot.ref));
}
