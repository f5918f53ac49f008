import type {LaunchOptions} from './launchOptions';

/** Tests pass the options in the URL; `npm run dev` compiles them in. */
export function readLaunchOptions(): LaunchOptions {
  return JSON.parse(
    new URLSearchParams(location.search).get('launch') ??
      import.meta.env.LAUNCH_OPTIONS,
  );
}
