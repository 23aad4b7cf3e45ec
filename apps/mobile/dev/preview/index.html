<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Saidso preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="phone">
      <div id="app"></div>
      <div id="status-bar"><span aria-hidden="true">9:41</span></div>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
