<!doctype html>
<html lang="en-NZ">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Fantail preview</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #e3e2ea;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 28px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Fantail at phone size"></iframe>
  </body>
</html>
