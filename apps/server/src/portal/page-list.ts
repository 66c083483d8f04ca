import { invitationPages } from './account/invitation-pages';
import { passwordPages } from './account/password-pages';
import { copyPages } from './documents/copy-pages';
import { signingPages } from './documents/signing-pages';
import { verifyPages } from './documents/verify-pages';
import { STYLES_PATH } from './layout';
import { defineAsset, type Page } from './page';
import { styles } from './styles';

export const pageList: Page[] = [
  defineAsset(STYLES_PATH, 'text/css', styles),
  ...invitationPages,
  ...passwordPages,
  ...verifyPages,
  ...signingPages,
  ...copyPages
];
