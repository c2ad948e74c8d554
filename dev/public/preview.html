<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tsuide preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither the browser's focus ring nor react-native-web's teal switch thumb. */
      input,
      textarea {
        outline: none;
      }
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true&hot=false"></script>
  </body>
</html>
