<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="0; url=$app_return_url" />
    <title>Tsuide</title>
    <style>
      body {
        max-width: 360px;
        margin: 25vh auto 0;
        padding: 0 16px;
        background: #f9f9fb;
        color: #111122;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        text-align: center;
      }
      p {
        color: #5a5a70;
      }
      a {
        display: block;
        margin-top: 24px;
        padding: 12px;
        border-radius: 12px;
        background: #6c3bff;
        color: #ffffff;
        font-weight: 500;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>Tsuide</h1>
    <p>口座の登録状況はアプリで確認できます。</p>
    <p lang="en">The app shows the status of your bank account.</p>
    <a href="$app_return_url">アプリに戻る / <span lang="en">Return to the app</span></a>
  </body>
</html>
