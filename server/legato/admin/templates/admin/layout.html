{% extends "layout.html" %}
{% from "tabs.html" import tab %}
{% from "admin/controls.html" import csrf_input %}

{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="{{ url_for('web.static', filename='admin.css') }}">
{% endblock %}

{% block navigation %}
  {% if g.moderator %}
    {% for label, endpoint in [
      ("Reports", "admin.reports.show_queue"),
      ("Accounts", "admin.accounts.show_accounts"),
      ("Blocked terms", "admin.terms.show_terms"),
      ("Log", "admin.log.show_log"),
    ] %}
      {{ tab(label, url_for(endpoint), endpoint.startswith(request.blueprint ~ ".")) }}
    {% endfor %}
    <form method="post" action="{{ url_for('admin.sessions.sign_out') }}">
      {{ csrf_input() }}
      <button>Sign out</button>
    </form>
  {% endif %}
{% endblock %}

{% block body %}
  <main class="stack">
    {% for message in get_flashed_messages() %}
      <p class="banner" role="status">{{ message }}</p>
    {% endfor %}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
