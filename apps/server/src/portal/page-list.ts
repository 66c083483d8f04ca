import { STYLES_PATH } from './layout';
import { defineAsset, type Page } from './page';
import { styles } from './styles';

export const pageList: Page[] = [
  // Shared by every page
  defineAsset(STYLES_PATH, 'text/css', styles)
];
