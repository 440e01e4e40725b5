// A browser has no keychain. The content security policy keeps other scripts from the tokens.
export { storage as secureStorage } from './storage';
