<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Lintel (development)</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="root"></main>
    <div id="splash"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
