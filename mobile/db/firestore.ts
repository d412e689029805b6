import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  initializeFirestore,
  onSnapshot,
  query,
  setDoc,
  setLogLevel,
  type DocumentSnapshot,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { COLLECTIONS, type CollectionName } from '@/domain/collections';
import { isConnectionError } from '@/mobile/services/errors';
import { firebase } from '@/mobile/services/firebase';
import { overNetwork } from '@/mobile/services/network';

const TIMEOUT_MS = 12_000;

let started: Firestore | undefined;

/** Started on first use, which keeps it off the first paint. */
function firestore() {
  if (!started) {
    // Every failure reaches its caller. The SDK would also log a lost signal as an error.
    setLogLevel('silent');
    started = initializeFirestore(firebase().app, firebase().settings.firestore);
  }
  return started;
}

const matching = (name: CollectionName, constraints: QueryConstraint[]) =>
  query(collection(firestore(), COLLECTIONS[name]), ...constraints);

const contentsOf = <Doc>(snapshot: DocumentSnapshot) =>
  ({ id: snapshot.id, ...snapshot.data() }) as Doc;

export const docRef = (name: CollectionName, id: string) => doc(firestore(), COLLECTIONS[name], id);

// Reads go to the server only: offline, Firestore would answer from an empty cache.

export async function readDoc<Doc>(name: CollectionName, id: string) {
  const snapshot = await overNetwork(() => getDocFromServer(docRef(name, id)), TIMEOUT_MS);
  return snapshot.exists() ? contentsOf<Doc>(snapshot) : null;
}

export async function readDocs<Doc>(name: CollectionName, ...constraints: QueryConstraint[]) {
  const { docs } = await overNetwork(
    () => getDocsFromServer(matching(name, constraints)),
    TIMEOUT_MS,
  );
  return docs.map(contentsOf<Doc>);
}

/** Reports each answer of the server until the returned function is called. */
export function watchDocs<Doc>(
  name: CollectionName,
  constraints: QueryConstraint[],
  onDocs: (docs: Doc[]) => void,
  onError: (error: Error) => void,
) {
  return onSnapshot(
    matching(name, constraints),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (!metadata.fromCache) onDocs(docs.map(contentsOf<Doc>));
    },
    onError,
  );
}

/**
 * Resolves once the server has the write. One that timed out may still arrive later, so a retry
 * must use the same document id.
 */
export const acknowledged = (write: () => Promise<void>) => overNetwork(write, TIMEOUT_MS);

/** Writes a document that the rules let be written only once, and resolves to it as stored. */
export async function createDoc<Doc extends { id: string }>(name: CollectionName, contents: Doc) {
  try {
    await acknowledged(() => setDoc(docRef(name, contents.id), contents));
    return contents;
  } catch (error) {
    // A refusal may mean that an earlier try, which seemed to time out, did arrive.
    const arrived = !isConnectionError(error) && (await readDoc<Doc>(name, contents.id));
    if (!arrived) throw error;
    return arrived;
  }
}
