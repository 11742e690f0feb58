import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '../../../contracts/callables';
import type { RequestError } from '../services/requestError';

export type Unsubscribe = () => void;

/** A Firestore query as plain data, so that it is also its own cache key. */
export interface QuerySpec {
  collection: string;
  /** Selects one document; the result has it or is empty. */
  documentId?: string;
  filters?: [
    field: string,
    operator: '==' | 'in' | 'array-contains',
    value: string | string[] | boolean | null,
  ][];
  /** `fromMs` is inclusive and `toMs` exclusive. `maxAgeMs` is measured when the listener starts. */
  timeRange?: {
    field: string;
    maxAgeMs: number;
    fromMs?: number;
    toMs?: number;
  };
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
  /** Keeps the result out of the phone's storage. */
  isTransient?: boolean;
}

export interface QueryObserver {
  /** Times in `documents` are epoch milliseconds. */
  onSnapshot(snapshot: { documents: unknown[]; isFromCache: boolean }): void;
  /** The listener has ended. */
  onError(error: RequestError): void;
}

/** Everything that the app asks of Firebase. Requests reject with a RequestError. */
export interface Backend {
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResult<Name>>;
  watchQuery(spec: QuerySpec, observer: QueryObserver): Unsubscribe;
  updateDocument(path: string, fields: object): Promise<void>;
  /** Has no timeout: it stays pending while the phone is offline. */
  setDocument(path: string, data: object): Promise<void>;
}
