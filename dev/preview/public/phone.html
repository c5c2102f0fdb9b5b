<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <title>Весточка</title>
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
