<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test payout provider</title>
    <style>
      body {
        max-width: 400px;
        margin: 48px auto;
        padding: 0 16px;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
      }
      button {
        width: 100%;
        min-height: 48px;
        margin-top: 12px;
        border: 1px solid #111122;
        border-radius: 8px;
        background: #ffffff;
        font: inherit;
      }
      button:first-child {
        background: #111122;
        color: #ffffff;
      }
    </style>
  </head>
  <body>
    <h1>Test payout provider</h1>
    <p>
      In production the provider asks for identity and bank details on this page. Here no money
      moves: choose how onboarding ends.
    </p>
    <form method="post">
      <button name="status" value="active">Register a test bank account</button>
      <button name="status" value="pending">Submit and stay under review</button>
      <button name="status" value="rejected">Submit and get rejected</button>
      <button>Leave without finishing</button>
    </form>
  </body>
</html>
