<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px; background: #f1f5f9; font-family: system-ui, sans-serif">
    <div style="max-width: 480px; margin: auto; padding: 28px; background: #fff; color: #0f172a">
      <p style="margin: 0; color: #2563eb; font-weight: 800">Fanlight</p>
      <h1 style="font-size: 22px">{{ subject }}</h1>
      <div style="font-size: 16px; line-height: 1.5">{% block content %}{% endblock %}</div>
    </div>
  </body>
</html>
