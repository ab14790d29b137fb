<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Crossrate preview</title>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="controls" aria-label="Device controls"></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
