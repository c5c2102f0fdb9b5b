<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vestochka preview</title>
    <link rel="icon" href="/images/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script type="module" src="/panel.js"></script>
  </head>
  <body>
    <div id="device">
      <iframe id="phone" title="Phone"></iframe>
      <div class="status-bar" aria-hidden="true">9:41</div>
      <div class="home-indicator"></div>
    </div>

    <form id="panel" autocomplete="off">
      <header>
        <h1>Vestochka preview</h1>
        <p>The real app with stand-ins for the phone. Hold the microphone button to “speak”.</p>
      </header>

      <fieldset>
        <legend>Speech</legend>
        <label class="wide"
          >Phrase to speak
          <textarea name="phrase" lang="ru" rows="2">
Скажи Ивану Петрову, что встреча в три</textarea>
        </label>
        <button type="button" data-phrase="Скажи Ивану Петрову, что встреча в три">
          One match
        </button>
        <button type="button" data-phrase="Скажи Сергею Иванову, что машина приехала">
          Namesakes
        </button>
        <button type="button" data-phrase="Передай Диме Кузнецову, буду через 10 минут">
          Diminutive
        </button>
        <button type="button" data-phrase="Скажи Петровой, что отчёт готов">Unconfirmed</button>
        <button type="button" data-phrase="Скажи Анне Смерновой, что счёт оплачен">
          Not found
        </button>
        <button type="button" data-phrase="Напиши Анне Смирновой">No body</button>
        <button type="button" data-phrase="">Silence</button>
      </fieldset>

      <fieldset>
        <legend>Show a QR code to the camera (on the Pairing screen)</legend>
        <button type="button" data-qr="portal">Fake portal</button>
        <button type="button" data-qr="otherPortal">Another portal</button>
        <button type="button" data-qr="wifi">Wi-Fi code</button>
        <button type="button" data-qr="newerVersion">Newer version</button>
      </fieldset>

      <fieldset>
        <legend>Phone</legend>
        <label
          >Size
          <select name="device">
            <option>375x667</option>
            <option selected>390x844</option>
            <option>440x956</option>
          </select>
        </label>
        <label
          >Appearance
          <select name="appearance">
            <option value="light dark">System</option>
            <option value="dark">Dark</option>
            <option value="light">Light</option>
          </select>
        </label>
        <label
          >Recogniser
          <select name="speechError">
            <option value="">Works</option>
            <option value="onDeviceUnavailable">No Russian model</option>
            <option value="microphoneUnavailable">Microphone busy</option>
            <option value="recognitionFailed">Fails</option>
          </select>
        </label>
        <label
          >Microphone access
          <select name="microphonePermission" data-permission></select
        ></label>
        <label
          >Speech access
          <select name="speechPermission" data-permission></select
        ></label>
        <label
          >Camera access
          <select name="cameraPermission" data-permission></select
        ></label>
        <label class="toggle"><input type="checkbox" name="offline" /> Offline</label>
        <label class="toggle"><input type="checkbox" name="background" /> In the background</label>
        <label class="toggle"><input type="checkbox" name="screenReader" /> VoiceOver</label>
        <button type="button" id="quick-start">Quick start</button>
        <button type="button" id="relaunch">Kill and relaunch</button>
        <button type="button" id="reset-all">Reset everything</button>
        <output name="systemEvent" class="wide"></output>
      </fieldset>

      <fieldset id="portal-switches">
        <legend>Portal switches</legend>
        <label class="toggle"><input type="checkbox" name="slow" /> Slow (12 s)</label>
        <label class="toggle"><input type="checkbox" name="unreachable" /> Unreachable</label>
        <label class="toggle"><input type="checkbox" name="unauthorized" /> 401</label>
        <label
          class="toggle"
          title="The message is stored and the response is lost, so Retry repeats its localId"
          ><input type="checkbox" name="responseLost" /> Duplicate localId</label
        >
        <label class="toggle"
          ><input type="checkbox" name="deliveryUnknown" /> Delivery unknown</label
        >
        <label class="toggle"
          ><input type="checkbox" name="directoryUnavailable" /> Directory fails</label
        >
        <label class="toggle"><input type="checkbox" name="expiredCode" /> Expired code</label>
        <label class="toggle"><input type="checkbox" name="cloudEdition" /> Cloud edition</label>
      </fieldset>

      <fieldset>
        <legend>Messages that the portal received</legend>
        <ol id="portal-messages" class="wide" lang="ru"></ol>
      </fieldset>
    </form>
  </body>
</html>
