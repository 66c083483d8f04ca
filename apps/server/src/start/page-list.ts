import { invitationPages } from '../features/portal/account/invitation-pages';
import { passwordPages } from '../features/portal/account/password-pages';
import { copyPages } from '../features/portal/documents/copy-pages';
import { signingPages } from '../features/portal/documents/signing-pages';
import { verifyPages } from '../features/portal/documents/verify-pages';
import { STYLES_PATH } from '../features/portal/layout';
import { defineAsset, type Page } from '../features/portal/page';
import { styles } from '../features/portal/styles';

export const pageList: Page[] = [
  defineAsset(STYLES_PATH, 'text/css', styles),
  ...invitationPages,
  ...passwordPages,
  ...verifyPages,
  ...signingPages,
  ...copyPages
];
