export const TRAVELER = {
  id: 'asha',
  phone: '+919876543210',
  name: 'Asha Rao',
  email: 'asha@example.com',
  preferences: { mail: true, sms: true, reminders: true },
  savedExcursions: [],
  createdAt: Date.UTC(2026, 0, 15),
};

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
    backend.replace(collection, [
      ...backend.all(collection).filter(({ id }) => id !== doc.id),
      doc,
    ]);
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
