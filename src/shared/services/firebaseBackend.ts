import {
  FirebaseError,
  initializeApp,
  type FirebaseOptions,
} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import {
  FUNCTIONS_REGION,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '../../../contracts/callables';
import { errorDetailsSchema } from '../../../contracts/errors';
import { SECOND_MS } from '../../../contracts/time';
import type { Backend } from '../types/backend';
import { watchFirestoreQuery } from './firestoreQueries';
import { RequestError } from './requestError';

/** Wraps each request, because the SDK's own timeout excludes the token refresh. */
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const serverErrorSchema = z.object({ details: errorDetailsSchema });

interface BackendOptions {
  firebaseOptions: FirebaseOptions;
  authPersistence: Persistence;
  emulator?: {
    host: string;
    ports: { auth: number; firestore: number; functions: number };
  };
}

async function awaitRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    const details = serverErrorSchema.safeParse(error).data?.details;
    throw new RequestError(
      details?.reason ?? 'network',
      String(error),
      details,
    );
  }
}

export function createFirebaseBackend({
  firebaseOptions,
  authPersistence,
  emulator,
}: BackendOptions): Backend {
  const app = initializeApp(firebaseOptions);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulator) {
    const { host, ports } = emulator;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  async function callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResult<Name>> {
    const sendRequest = httpsCallable<
      CallableInput<Name>,
      CallableResult<Name>
    >(functions, name);
    try {
      return (await sendRequest(input)).data;
    } catch (error) {
      if (!(
        error instanceof FirebaseError &&
        error.code === 'functions/unauthenticated'
      )) {
        throw error;
      }
      // After a failed refresh, the SDK sends the request without a token.
      await auth.currentUser?.getIdToken(true);
      return (await sendRequest(input)).data;
    }
  }

  return {
    watchUserId: listener =>
      onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
    async signIn(customToken) {
      await awaitRequest(signInWithCustomToken(auth, customToken));
    },
    signOut: () => signOut(auth),
    callFunction: (name, input) => awaitRequest(callFunction(name, input)),
    watchQuery: (spec, observer) =>
      watchFirestoreQuery(firestore, spec, observer),
    updateDocument: (path, fields) =>
      awaitRequest(updateDoc(doc(firestore, path), fields)),
    setDocument: (path, data) => setDoc(doc(firestore, path), data),
  };
}
