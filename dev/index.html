<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stipple</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone"><div id="root"></div></main>
    <nav aria-label="Preview scenarios">
      <h1>Stipple preview</h1>
      <h2>Data</h2>
      <a href="?seed=fresh">First launch</a>
      <a href="?seed=empty">Empty</a>
      <a href="?seed=client">Client</a>
      <a href="?seed=artist">Artist</a>
      <a href="?seed=usual">One-year studio</a>
      <a href="?seed=large">Ten-year studio</a>
      <a href="?seed=unreadable">Unreadable data</a>
      <h2>Conditions</h2>
      <a href="?">Everything works</a>
      <a href="?notifications=denied">Notifications denied</a>
      <a href="?alarms=denied">Exact alarms denied</a>
      <a href="?photos=denied">Photos denied</a>
      <a href="?camera=denied">Camera denied</a>
      <a href="?storage=failing">Writes fail</a>
    </nav>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
