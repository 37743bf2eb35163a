{% extends "layout.html" %} {% block content %}
<p>A colleague has changed your diary, and your phone hasn’t picked up the change yet.</p>
<p><strong>When:</strong> {{ time_range }}</p>
{% if previous_start %}
<p><strong>Was:</strong> {{ previous_start }}</p>
{% endif %} {% if address %}
<p><strong>Where:</strong> {{ address }}</p>
{% endif %}
<p>Open Fanlight to bring your diary up to date.</p>
{% endblock %}
