export interface PasswordHasher {
  hash(password: string): Promise<string>;
  verify(hash: string, password: string): Promise<boolean>;
}

const argon2 = () => import('@node-rs/argon2');

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const argon2Hasher: PasswordHasher = {
  hash: async password => (await argon2()).hash(password),
  verify: async (hash, password) => (await argon2()).verify(hash, password)
};

declare module '../../platform/services' {
  interface Services {
    passwords: PasswordHasher;
  }
}
