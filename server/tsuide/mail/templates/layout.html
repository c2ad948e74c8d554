<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  {# Mail clients drop style sheets, so the styles are inline. #}
  <body style="margin: 0; padding: 24px 16px; background: #f9f9fb; color: #111122; font: 15px/1.6 sans-serif">
    <div style="max-width: 440px; margin: auto; padding: 24px; background: #ffffff; border: 1px solid #e0e0ea; border-radius: 16px">
      <p style="margin: 0; color: #6c3bff; font-size: 20px; font-weight: 700">Tsuide</p>
      <h1 style="font-size: 20px">{{ heading }}</h1>
      <p>{{ instruction }}</p>
      <p style="padding: 16px; background: #f3eeff; border-radius: 12px; font-size: 34px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
      <p>{{ expiry_notice }}</p>
      <p style="margin: 0; color: #5a5a70; font-size: 13px">{{ unsolicited_notice }}</p>
    </div>
  </body>
</html>
