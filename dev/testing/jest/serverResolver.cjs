// The Firestore client's Node build uses gRPC. If a write coincides with the start of a listener,
// the emulator can corrupt a frame of the gRPC stream, and the client then backs off for a minute.
// The browser build uses WebChannel, as the phone does, and needs only `fetch`.
const FIRESTORE_CLIENT_PACKAGES = ['@firebase/firestore', '@firebase/firestore-compat'];
const BROWSER_CONDITIONS = ['browser', 'require', 'default'];

module.exports = function resolveModule(request, options) {
  const isFirestoreClient = FIRESTORE_CLIENT_PACKAGES.includes(request);
  const conditions = isFirestoreClient ? BROWSER_CONDITIONS : options.conditions;
  return options.defaultResolver(request, { ...options, conditions });
};
