/** react-native-dotenv inlines these values from `.env` when it bundles. */
declare module '@env' {
  export const MAP_STYLE_URL: string | undefined;
  export const WIKIMEDIA_CONTACT: string | undefined;
  export const ANALYTICS_URL: string | undefined;
  export const WIKIPEDIA_API_URL: string | undefined;
}
