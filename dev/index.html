<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rhumb preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root">
      <p
        style="
          margin-top: 40vh;
          color: #77879a;
          font-family: sans-serif;
          text-align: center;
        ">
        Loading Rhumb. The first start can take a minute.
      </p>
    </div>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
