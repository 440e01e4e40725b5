declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address, written into the bundle when it is built. */
    EXPO_PUBLIC_SERVER_URL?: string;
  }
}
