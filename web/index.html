<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Aislemark</title>
    <link rel="icon" href="./logo.svg" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use the Aislemark portal.</noscript>
    <script type="module" src="./main.js"></script>
  </body>
</html>
