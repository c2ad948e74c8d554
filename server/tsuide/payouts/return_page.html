<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <meta http-equiv="refresh" content="0; url=$app_return_url" />
    <title>Tsuide</title>
    <style>
      body {
        display: grid;
        place-items: center;
        box-sizing: border-box;
        min-height: 100dvh;
        margin: 0;
        padding: 16px;
        background: #f9f9fb;
        color: #111122;
        font: 15px/1.5 system-ui, sans-serif;
        text-align: center;
      }
      main {
        box-sizing: border-box;
        width: 100%;
        max-width: 400px;
        padding: 32px 20px 20px;
        border: 1px solid #e0e0ea;
        border-radius: 24px;
        background: #ffffff;
      }
      h1 {
        margin: 8px 0 16px;
        font-size: 24px;
        font-weight: 600;
      }
      p {
        margin: 0;
      }
      p[lang="en"] {
        margin-top: 4px;
        color: #5a5a70;
        font-size: 13px;
      }
      span {
        display: inline-block;
      }
      a {
        display: block;
        margin-top: 24px;
        padding: 10px;
        border-radius: 12px;
        background: #6c3bff;
        color: #ffffff;
        font-size: 17px;
        font-weight: 500;
        text-decoration: none;
      }
      a:active {
        background: #4621c0;
      }
      small {
        display: block;
        font-size: 13px;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 100 100" aria-hidden="true">
        <rect width="100" height="100" rx="24" fill="#6c3bff" />
        <path fill="#ffffff" d="M50 82C40 71 25 58 25 42a25 25 0 0 1 50 0c0 16-15 29-25 40z" />
        <path
          fill="none"
          stroke="#6c3bff"
          stroke-width="6.5"
          stroke-linecap="round"
          d="M37 39c9-4 27-7 26 3-.6 6-8 9.5-16 10"
        />
      </svg>
      <h1>Tsuide</h1>
      <p><span>口座の登録状況は</span><span>アプリで確認できます。</span></p>
      <p lang="en">The app shows the status of your bank account.</p>
      <a href="$app_return_url">アプリに戻る<small lang="en">Return to the app</small></a>
    </main>
  </body>
</html>
