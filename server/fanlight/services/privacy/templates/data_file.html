<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Personal data: {{ person_name }}</title>
  <style>
    body { max-width: 44rem; margin: 0 auto; padding: 2rem 1.25rem; background: #fff; color: #0f172a; font: 15px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
    h1 { margin: 0 0 0.25rem; font-size: 1.75rem; line-height: 1.2; }
    h2 { margin: 2rem 0 0.5rem; font-size: 1.1rem; break-after: avoid; }
    p, dt { margin: 0; color: #475569; }
    dl { display: grid; grid-template-columns: 35% 1fr; gap: 0.3rem 1rem; margin: 0; padding: 0.75rem 0; border-top: 1px solid #cbd5e1; break-inside: avoid; }
    dd { margin: 0; white-space: pre-wrap; }
  </style>
</head>
<body>
  <h1>{{ person_name }}</h1>
  <p>Personal data held by {{ agency_name }} on {{ created_at }}. Times are UK times.</p>
  {% for title, records in sections.items() %}
  <h2>{{ title }}</h2>
  {% for record in records %}
  <dl>
    {% for heading, text in record.items() if text %}
    <dt>{{ heading }}</dt><dd>{{ text }}</dd>
    {% endfor %}
  </dl>
  {% else %}
  <p>None held.</p>
  {% endfor %}
  {% endfor %}
</body>
</html>
