import { backend } from './backend';

export { Timestamp } from './backend';

const MATCHES = {
  '==': (value, wanted) => value === wanted,
  '!=': (value, wanted) => value !== wanted,
  '<': (value, wanted) => value < wanted,
  '<=': (value, wanted) => value <= wanted,
  '>': (value, wanted) => value > wanted,
  '>=': (value, wanted) => value >= wanted,
  in: (value, wanted) => wanted.includes(value),
  'array-contains': (values, wanted) => values?.includes(wanted),
  'array-contains-any': (values, wanted) => values?.some((value) => wanted.includes(value)),
};

const valueAt = (data, path) => path.split('.').reduce((value, key) => value?.[key], data);
const snapshotOf = (data) => ({ id: data?.id, exists: () => !!data, data: () => data });

function answerTo({ name, steps }) {
  const docs = steps.reduce((found, step) => step(found), backend.all(name));
  return { docs: docs.map(snapshotOf), metadata: { fromCache: false } };
}

const request =
  (run) =>
  async (...args) => {
    if (backend.failure) throw backend.failure;
    return run(...args);
  };

export const initializeFirestore = () => ({});
export const setLogLevel = () => {};
export const collection = (_, name) => name;
export const doc = (_, name, id) => ({ name, id });
export const documentId = () => 'id';

export const query = (name, ...steps) => ({ name, steps });
export const where = (path, operator, wanted) => (docs) =>
  docs.filter((data) => MATCHES[operator](valueAt(data, path), wanted));
export const limit = (count) => (docs) => docs.slice(0, count);
export const orderBy = (path, direction) => (docs) => {
  // The id only ever breaks ties, and documents here already keep a steady order.
  if (path === documentId()) return docs;
  const rising = [...docs].sort((a, b) => (valueAt(a, path) < valueAt(b, path) ? -1 : 1));
  return direction === 'desc' ? rising.reverse() : rising;
};
export const startAfter = (time) => (docs) => docs.filter(({ updatedAt }) => updatedAt > time);

export const getDocFromServer = request(({ name, id }) => snapshotOf(backend.find(name, id)));
export const getDocsFromServer = request(answerTo);
export const onSnapshot = (asked, _, listener) => backend.watch(() => listener(answerTo(asked)));

export const arrayUnion =
  (...added) =>
  (list = []) => [...new Set([...list, ...added])];
export const arrayRemove =
  (...removed) =>
  (list = []) =>
    list.filter((item) => !removed.includes(item));

export const setDoc = request(({ name, id }, data) => backend.put(name, { id, ...data }));
export const updateDoc = request(({ name, id }, changes) => {
  const data = { ...backend.find(name, id) };
  for (const [key, change] of Object.entries(changes)) {
    data[key] = typeof change === 'function' ? change(data[key]) : change;
  }
  backend.put(name, data);
});
export const deleteDoc = request(({ name, id }) =>
  backend.replace(
    name,
    backend.all(name).filter((data) => data.id !== id),
  ),
);
