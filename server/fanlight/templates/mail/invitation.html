{% extends "layout.html" %} {% block content %}
<p>{{ inviter_name }} has invited you to join {{ agency_name }} on Fanlight.</p>
<p>Open the app, create an account and join with this invite code:</p>
<p style="font-size: 30px; font-weight: 800; letter-spacing: 4px">{{ invite_code }}</p>
<p>If the code no longer works, ask {{ inviter_name }} for the new one.</p>
{% endblock %}
