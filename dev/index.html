<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>LendTag</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='7' fill='%23233E55'/%3E%3Cpath d='M7 7h9l10 10-9 9L7 16z' fill='white'/%3E%3Ccircle cx='12' cy='12' r='2' fill='%23233E55'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="app"></main>
    <div id="preview-tools"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
