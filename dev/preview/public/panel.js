import {connectPhoneControls, resetPhone} from './phoneControls.js';
import {connectPortalControls, resetPortal} from './portalControls.js';

connectPhoneControls();
connectPortalControls();

document.getElementById('reset-all').addEventListener('click', async () => {
  await resetPortal();
  await resetPhone();
  window.location.reload();
});
