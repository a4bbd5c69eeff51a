export function createEventModule() {
  const listeners = new Set();
  return {
    emit: event => listeners.forEach(listener => listener(event)),
    addListener(_name, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
}
