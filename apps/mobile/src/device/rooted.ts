import JailMonkey from 'jail-monkey';

/** Whether this phone is rooted or jailbroken. */
export function isRooted(): boolean {
  return JailMonkey.isJailBroken();
}
