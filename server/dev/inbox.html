<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tsuide development inbox</title>
    <style>
      body { max-width: 640px; margin: auto; padding: 16px; background: #f9f9fb; font-family: sans-serif; }
      article { margin: 12px 0; padding: 16px; background: #fff; border: 1px solid #e0e0ea; border-radius: 16px; }
      h2 { margin: 0; font-size: 17px; }
      pre { font: inherit; white-space: pre-wrap; }
      iframe { width: 100%; height: 480px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    {% for mail in mails %}
    <article>
      <h2>{{ mail.subject }}</h2>
      <p>To: {{ mail.recipient }}</p>
      <pre>{{ mail.text_body }}</pre>
      <details>
        <summary>HTML version</summary>
        <iframe sandbox title="{{ mail.subject }}" srcdoc="{{ mail.html_body }}"></iframe>
      </details>
    </article>
    {% else %}
    <p>No mail yet. Sign up or reset a password in the app, then reload.</p>
    {% endfor %}
  </body>
</html>
