{% extends "layout.html" %} {% block content %}
<p>Enter this code in Fanlight to choose a new password:</p>
<p style="font-size: 30px; font-weight: 800; letter-spacing: 4px">{{ code }}</p>
<p>It works once and expires in {{ lifetime_minutes }} minutes.</p>
<p>If you didn’t ask for it, you can ignore this e-mail. Your password hasn’t changed.</p>
{% endblock %}
