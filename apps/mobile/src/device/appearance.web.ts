import { palettes, type Scheme } from '@/theme';

export function dressSystem(scheme: Scheme) {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = palettes[scheme].ground;
}
