import { createEventEmitter, type EventEmitter } from './createEventEmitter';

/** Returns an emitter that buffers events while it has no listener, and delivers each one once. */
export function createBufferedEmitter<Event>(): EventEmitter<Event> {
  const emitter = createEventEmitter<Event>();
  const bufferedEvents: Event[] = [];
  let listenerCount = 0;

  return {
    addListener(listener) {
      const unsubscribe = emitter.addListener(listener);
      listenerCount += 1;
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
    emitEvent(event) {
      if (listenerCount === 0) {
        bufferedEvents.push(event);
      } else {
        emitter.emitEvent(event);
      }
    },
  };
}
