import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type QueryConstraint,
} from 'firebase/firestore';
import { convertTimestamps } from '../../../contracts/timestamps';
import type { QueryObserver, QuerySpec, Unsubscribe } from '../types/backend';
import { RequestError } from './requestError';

// Without metadata changes, a listener is not told when the server confirms cached data.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function createConstraints(spec: QuerySpec): QueryConstraint[] {
  const constraints: QueryConstraint[] = (spec.filters ?? []).map(filter =>
    where(...filter),
  );
  if (spec.timeRange) {
    const { field, maxAgeMs, fromMs = 0, toMs } = spec.timeRange;
    constraints.push(
      where(field, '>=', new Date(Math.max(fromMs, Date.now() - maxAgeMs))),
    );
    if (toMs !== undefined) {
      constraints.push(where(field, '<', new Date(toMs)));
    }
  }
  if (spec.orderBy) {
    constraints.push(orderBy(...spec.orderBy));
  }
  if (spec.limit) {
    constraints.push(limit(spec.limit));
  }
  return constraints;
}

function convertSnapshot(snapshot: DocumentSnapshot): unknown {
  return convertTimestamps(
    { ...snapshot.data(), id: snapshot.id },
    Timestamp,
    timestamp => timestamp.toMillis(),
  );
}

export function watchFirestoreQuery(
  firestore: Firestore,
  spec: QuerySpec,
  observer: QueryObserver,
): Unsubscribe {
  const emitDocuments = (snapshots: DocumentSnapshot[], isFromCache: boolean) =>
    observer.onSnapshot({
      documents: snapshots.map(convertSnapshot),
      isFromCache,
    });
  const emitError = ({ code, message }: FirestoreError) =>
    observer.onError(
      new RequestError(
        code === 'permission-denied' ? 'permission_denied' : 'network',
        message,
      ),
    );

  if (spec.documentId) {
    return onSnapshot(
      doc(firestore, spec.collection, spec.documentId),
      LISTENER_OPTIONS,
      snapshot =>
        emitDocuments(
          snapshot.exists() ? [snapshot] : [],
          snapshot.metadata.fromCache,
        ),
      emitError,
    );
  }
  return onSnapshot(
    query(collection(firestore, spec.collection), ...createConstraints(spec)),
    LISTENER_OPTIONS,
    snapshot => emitDocuments(snapshot.docs, snapshot.metadata.fromCache),
    emitError,
  );
}
