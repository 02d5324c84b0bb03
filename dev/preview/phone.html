<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aislemark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true"></div>
    <div id="home-indicator"></div>
    <script type="module" src="./phone.js"></script>
  </body>
</html>
