import { RequestError } from '../../src/shared/services/requestError';

const OPERATORS = {
  '==': (field, value) => field === value,
  in: (field, values) => values.includes(field),
  'array-contains': (field, value) => field.includes(value),
};

/** An in-memory Backend. It runs no server logic: a test sets the documents that a call would. */
export class FakeBackend {
  isOnline = true;
  queryListeners = new Set();
  userListeners = new Set();
  /** The `[name, input]` of each call that reached the server. */
  calls = [];
  /** Functions by callable name; a call without one succeeds. */
  handlers = { sendSos: () => ({ status: 'sent' }) };
  setDocument = jest.fn(async () => {});

  constructor(userId, documents) {
    this.userId = userId;
    this.documents = documents;
  }

  getInputs(name) {
    return this.calls
      .filter(([callName]) => callName === name)
      .map(([, input]) => input);
  }

  refuseCalls(name, reason, details) {
    this.handlers[name] = () =>
      Promise.reject(new RequestError(reason, reason, details));
  }

  /** Sets documents by path; null deletes one. */
  setDocuments(documents) {
    Object.assign(this.documents, documents);
    this.queryListeners.forEach(listener => this.emitSnapshot(listener));
  }

  runQuery({
    collection,
    documentId,
    filters = [],
    timeRange,
    orderBy: [orderField, direction] = [],
    limit,
  }) {
    const { field: timeField, fromMs = 0, toMs = Infinity } = timeRange ?? {};
    return Object.entries(this.documents)
      .filter(
        ([path, data]) => data && path.replace(/\/[^/]+$/, '') === collection,
      )
      .map(([path, data]) =>
        JSON.parse(JSON.stringify({ ...data, id: path.split('/').at(-1) })),
      )
      .filter(document => !documentId || document.id === documentId)
      .filter(document =>
        filters.every(([field, operator, value]) =>
          OPERATORS[operator](document[field], value),
        ),
      )
      .filter(
        document =>
          !timeRange ||
          (document[timeField] >= fromMs && document[timeField] < toMs),
      )
      .sort(
        (first, second) =>
          (first[orderField] - second[orderField]) *
          (direction === 'desc' ? -1 : 1),
      )
      .slice(0, limit);
  }

  emitSnapshot({ spec, observer }) {
    observer.onSnapshot({
      documents: this.isOnline ? this.runQuery(spec) : [],
      isFromCache: !this.isOnline,
    });
  }

  watchQuery(spec, observer) {
    const listener = { spec, observer };
    this.queryListeners.add(listener);
    Promise.resolve().then(
      () => this.queryListeners.has(listener) && this.emitSnapshot(listener),
    );
    return () => this.queryListeners.delete(listener);
  }

  watchUserId(listener) {
    this.userListeners.add(listener);
    // Offline, Firebase Auth can take a minute to report the user.
    if (this.isOnline) {
      listener(this.userId);
    }
    return () => this.userListeners.delete(listener);
  }

  /** The token is the user ID. */
  async signIn(token) {
    this.userId = token;
    this.userListeners.forEach(listener => listener(token));
  }

  signOut() {
    return this.signIn(null);
  }

  async callFunction(name, input) {
    if (!this.isOnline) {
      throw new RequestError('network', 'offline');
    }
    this.calls.push([name, input]);
    return this.handlers[name]?.(input);
  }

  async updateDocument(path, fields) {
    await Promise.resolve();
    this.setDocuments({ [path]: { ...this.documents[path], ...fields } });
  }
}
