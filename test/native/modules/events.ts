import {createEmitter} from '../../../app/services/createEmitter';

/** Returns an event property of a TurboModule, with an `emit` method for tests. */
export function createModuleEvent<Event>() {
  const {subscribe, emit} = createEmitter<Event>();
  return Object.assign(
    (listener: (event: Event) => void) => ({remove: subscribe(listener)}),
    {emit},
  );
}

/** The methods that `NativeEventEmitter` requires of a module. */
export const EVENT_EMITTER_METHODS = {addListener() {}, removeListeners() {}};
