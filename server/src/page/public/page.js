const TIMER_INTERVAL_MS = 250;
const POLL_INTERVAL_MS = 2000;

function localizeDates() {
  const dateFormat = new Intl.DateTimeFormat('ru', {dateStyle: 'long', timeStyle: 'short'});
  for (const element of document.querySelectorAll('time')) {
    element.textContent = dateFormat.format(new Date(element.dateTime));
  }
}

function formatDuration(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Resolves to undefined while the server is unreachable. */
function fetchCodeStatus(statusUrl) {
  return fetch(statusUrl)
    .then(response => response.json())
    .then(body => body.status)
    .catch(() => undefined);
}

function watchPairingCode({lifetimeSeconds, statusUrl, pairedUrl}) {
  // The server sends a duration rather than a time, because the browser's clock may be wrong.
  const expiresAt = Date.now() + Number(lifetimeSeconds) * 1000;
  const timerId = setInterval(updateRemainingTime, TIMER_INTERVAL_MS);
  const pollId = setInterval(updateStatus, POLL_INTERVAL_MS);

  function showExpiredCode() {
    clearInterval(timerId);
    clearInterval(pollId);
    document.getElementById('active-code').hidden = true;
    document.getElementById('expired-code').hidden = false;
    document.getElementById('renew-code').classList.add('primary');
  }

  function updateRemainingTime() {
    const remainingSeconds = Math.ceil((expiresAt - Date.now()) / 1000);
    if (remainingSeconds > 0) {
      document.getElementById('remaining-time').textContent = formatDuration(remainingSeconds);
    } else {
      showExpiredCode();
    }
  }

  async function updateStatus() {
    const status = await fetchCodeStatus(statusUrl);
    if (status === 'redeemed') {
      location.replace(pairedUrl);
    } else if (status === 'expired') {
      showExpiredCode();
    }
  }
}

localizeDates();
const pairingCode = document.getElementById('pairing-code');
if (pairingCode) {
  watchPairingCode(pairingCode.dataset);
}
