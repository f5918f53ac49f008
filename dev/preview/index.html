<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/page.css" />
    <link rel="stylesheet" href="./panel/controls.css" />
    <title>Wayside preview</title>
  </head>
  <body>
    <div id="root">
      <main class="note">
        Preparing the preview. The first start takes longer.
      </main>
    </div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
