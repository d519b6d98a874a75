<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Terang sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f5f2eb">
    <div style="max-width: 440px; margin: 0 auto; color: #141414; font: 16px/1.5 Helvetica, Arial, sans-serif">
      <p style="margin: 0 0 16px; color: #0f735e; font-size: 22px; font-weight: 700">Terang</p>
      <div style="padding: 24px; border: 1px solid #ece8df; border-radius: 20px; background: #ffffff">
        <h1 style="margin: 0; font-size: 20px">Your sign-in code</h1>
        <p style="margin: 16px 0; font-size: 36px; font-weight: 700; letter-spacing: 8px">{{.Code}}</p>
        <p style="margin: 0">Enter it in the app within {{.LifetimeMinutes}} minutes. It works once.</p>
      </div>
      <div style="color: #5a5a52; font-size: 14px">
        <p>Keep this code to yourself. Terang will never ask for it by phone, message or email.</p>
        <p>If you didn't ask for a code, you can ignore this email.</p>
      </div>
    </div>
  </body>
</html>
