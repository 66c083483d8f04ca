export { common } from './common';
export { menu } from './menu';
export { reader } from './reader';
export { account } from './account';
export { home } from './home';
export { members } from './members';
export { preferences } from './preferences';
