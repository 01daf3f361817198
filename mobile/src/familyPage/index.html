<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="only light" />
    <title>Your ambulance · आपकी एम्बुलेंस</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <link rel="modulepreload" href="/t/chunk.js" />
    <script type="module" src="/t/main.ts"></script>
  </head>
  <body>
    <div id="scene">
      <div id="emblem" aria-hidden="true"></div>
      <div id="map"></div>
      <header>
        <p id="operator" hidden></p>
        <button id="language" type="button" hidden></button>
      </header>
      <button id="recentre" type="button" hidden></button>
      <small id="credit" hidden></small>
    </div>
    <main>
      <p id="offline" class="notice" role="alert" hidden></p>
      <div role="status">
        <h1 id="headline">Loading… लोड हो रहा है…</h1>
        <p id="figure" hidden></p>
        <p id="detail" hidden></p>
      </div>
      <p id="caution" class="notice" hidden></p>
      <ol id="steps" hidden></ol>
      <div id="crew" hidden>
        <div>
          <p id="plate"></p>
          <p id="driver"></p>
        </div>
        <a id="callDriver" class="button dark"><span></span></a>
      </div>
      <div id="locating" hidden>
        <button id="sendLocation" class="button" type="button"><span></span></button>
        <p id="locationNote" role="status"></p>
      </div>
      <a id="callOffice" class="button" hidden><span></span></a>
      <p id="number" hidden></p>
      <noscript>Open this link in Chrome or Safari. यह लिंक Chrome या Safari में खोलें।</noscript>
    </main>
  </body>
</html>
