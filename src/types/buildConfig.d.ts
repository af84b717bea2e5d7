declare namespace NodeJS {
  /** Metro inlines these values when it builds a bundle. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_API_KEY?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
