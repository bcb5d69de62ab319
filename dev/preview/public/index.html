<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trialside preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root">
      Building the preview. The first build takes about a minute.
    </div>
    <script src="/settings.js"></script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
