<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Counterproof</title>
    <style>
      html,
      body {
        overscroll-behavior: none;
        margin: 0;
        background: black;
      }
      #root,
      .screen {
        position: fixed;
        inset: 0;
        display: flex;
        flex-direction: column;
        user-select: none;
      }
      .screen[inert] {
        visibility: hidden;
      }
      [role='slider'] {
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
