{% extends "layout.html" %}
{% from "tabs.html" import tab %}

{% block navigation %}
  {{ tab("Terms", url_for("web.show_terms"), request.endpoint == "web.show_terms") }}
  {{ tab("Privacy", url_for("web.show_privacy"), request.endpoint == "web.show_privacy") }}
  {{ tab("Support", url_for("web.show_support"), request.endpoint == "web.show_support") }}
{% endblock %}

{% block body %}
  <main class="document">
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </main>
  <footer class="site-footer caption">
    Legato is run by {{ operator_name }}.
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
  </footer>
{% endblock %}
