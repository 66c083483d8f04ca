import { invitationPages } from '../features/portal/account/invitation-pages';
import { passwordPages } from '../features/portal/account/password-pages';
import { copyPages } from '../features/portal/documents/copy-pages';
import { signingPages } from '../features/portal/documents/signing-pages';
import { verifyPages } from '../features/portal/documents/verify-pages';
import { fontPages } from '../features/portal/fonts';
import { registrationPages } from '../features/portal/identity/registration-pages';
import { STYLES_PATH } from '../features/portal/layout';
import { defineAsset, type Page } from '../features/portal/page';
import { pageScript } from '../features/portal/scripts';
import { styles } from '../features/portal/styles';

export const pageList: Page[] = [
  defineAsset(STYLES_PATH, 'text/css', styles),
  pageScript,
  ...fontPages,
  ...invitationPages,
  ...passwordPages,
  ...registrationPages,
  ...verifyPages,
  ...signingPages,
  ...copyPages
];
