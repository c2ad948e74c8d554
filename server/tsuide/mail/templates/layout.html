<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <title>{{ subject }}</title>
  </head>
  {# Mail clients drop style sheets, so the styles are inline. #}
  <body style="margin: 0; padding: 24px 16px; background: #f9f9fb; color: #111122; font: 15px/1.6 -apple-system, 'Hiragino Sans', 'Segoe UI', Roboto, sans-serif; word-break: auto-phrase">
    <div style="max-width: 480px; margin: auto">
      <p style="margin: 0 0 12px; padding: 0 24px; color: #6c3bff; font-size: 20px; font-weight: 700">Tsuide</p>
      <div style="padding: 24px; background: #ffffff; border: 1px solid #e0e0ea; border-radius: 16px">
        <h1 style="margin: 0 0 8px; font-size: 20px; line-height: 1.4">{{ heading }}</h1>
        <p style="margin: 0 0 20px">{{ instruction }}</p>
        <p style="margin: 0 0 12px; padding: 16px 0 16px 6px; background: #f3eeff; border-radius: 12px; color: #4621c0; font-size: 34px; font-weight: 700; line-height: 1.2; letter-spacing: 6px; text-align: center">{{ code }}</p>
        <p style="margin: 0; color: #5a5a70; font-size: 13px">{{ expiry_notice }}</p>
      </div>
      <p style="margin: 16px 0 0; padding: 0 24px; color: #5a5a70; font-size: 13px">{{ unsolicited_notice }}</p>
    </div>
  </body>
</html>
