// Browsers differ on whether an iframe inherits `color-scheme`, so the framed
// page answers the dark-mode media query from its frame's `data-color-scheme`.
// It must run before react-native-web, which makes that query on import.
const DARK_QUERY = '(prefers-color-scheme: dark)';

function followColorScheme(frame: Element): void {
  const matchBrowserMedia = window.matchMedia.bind(window);
  const query = matchBrowserMedia(DARK_QUERY);
  const isDark = () => frame.getAttribute('data-color-scheme') === 'dark';

  function applyColorScheme(): void {
    document.documentElement.style.colorScheme = isDark() ? 'dark' : 'light';
    query.dispatchEvent(new MediaQueryListEvent('change', {matches: isDark()}));
  }

  Object.defineProperty(query, 'matches', {get: isDark});
  window.matchMedia = text =>
    text === DARK_QUERY ? query : matchBrowserMedia(text);
  new MutationObserver(applyColorScheme).observe(frame, {attributes: true});
  applyColorScheme();
}

if (window.frameElement) {
  followColorScheme(window.frameElement);
}
