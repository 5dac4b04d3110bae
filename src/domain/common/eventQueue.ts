interface EventQueue<Event> {
  emitEvent(event: Event): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void;
}

/** Delivers events to one listener, and holds those that arrive while there is none. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const heldEvents: Event[] = [];
  let currentListener: ((event: Event) => void) | undefined;
  return {
    emitEvent(event) {
      if (currentListener) {
        currentListener(event);
      } else {
        heldEvents.push(event);
      }
    },

    subscribe(listener) {
      currentListener = listener;
      heldEvents.splice(0).forEach(event => listener(event));
      return () => {
        currentListener = undefined;
      };
    },
  };
}
