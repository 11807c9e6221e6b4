<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Legato</title>
    <link rel="icon" href="{{ url_for('web.static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('web.static', filename='site.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <div class="brand">
        <img src="{{ url_for('web.static', filename='logo.svg') }}" alt="" width="32" height="32">
        Legato
      </div>
      <nav class="tabs" aria-label="Main">{% block navigation %}{% endblock %}</nav>
    </header>
    {% block body %}{% endblock %}
  </body>
</html>
