export const TRAVELER = {
  id: 'asha',
  phone: '+919876543210',
  name: 'Asha Rao',
  email: 'asha@example.com',
  preferences: { mail: true, sms: true, reminders: true },
  savedExcursions: [],
  createdAt: Date.UTC(2026, 0, 15),
};

export class Timestamp {
  constructor(seconds, nanoseconds) {
    Object.assign(this, { seconds, nanoseconds });
  }
  valueOf() {
    return this.seconds;
  }
}

let writes = 0;
const stamped = (collection, doc) =>
  collection === 'bookings' ? { ...doc, updatedAt: new Timestamp(++writes, 0) } : doc;

/** What Firebase would hold. The real thing is exercised by the rules, server and journey tests. */
export const backend = {
  docs: {},
  calls: {},
  uid: null,
  /** While set, every Firestore read and write fails with it. */
  failure: null,
  watchers: new Set<() => void>(),

  all: (collection) => backend.docs[collection] ?? [],
  find: (collection, id) => backend.all(collection).find((doc) => doc.id === id),
  put(collection, doc) {
    const others = backend.all(collection).filter(({ id }) => !id || id !== doc.id);
    backend.replace(collection, [...others, stamped(collection, doc)]);
  },
  replace(collection, docs) {
    backend.docs[collection] = docs;
    backend.watchers.forEach((report) => report());
  },
  signInAs(uid) {
    backend.uid = uid;
    backend.watchers.forEach((report) => report());
  },
  watch(report) {
    backend.watchers.add(report);
    report();
    return () => void backend.watchers.delete(report);
  },
};
