<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bluetag preview</title>
    <link rel="icon" href="/assets/assets/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- Metro emits the SQLite worker as a separate bundle only with lazy=true. -->
    <script
      src="/dev/index.bundle?platform=web&dev=true&lazy=true&transform.reactCompiler=true"
      defer
    ></script>
  </body>
</html>
