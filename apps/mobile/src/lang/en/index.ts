export { common } from './common';
export { menu } from './menu';
