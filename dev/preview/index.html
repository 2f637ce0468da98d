<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Duebell preview</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <div id="phone"></div>
    <aside id="alerts"></aside>
  </body>
</html>
