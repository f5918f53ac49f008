import type {Unsubscribe} from './platform/device';

/** Returns a function that ends all of `subscriptions`. */
export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
