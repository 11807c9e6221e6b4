{% extends "admin/layout.html" %}
{% from "admin/controls.html" import action_button, csrf_input, empty_view, form_field %}
{% block title %}Blocked terms{% endblock %}
{% block content %}
  <header>
    <h1>Blocked terms</h1>
    <p class="caption">New nicknames, drive titles and comments that contain one are refused. Existing text stays.</p>
  </header>
  <form class="card stack" method="post">
    {{ csrf_input() }}
    {{ form_field(form.terms, rows=3, autocapitalize="none") }}
    <div><button class="button primary">Block terms</button></div>
  </form>
  {% if terms %}
    <ul class="card rows">
      {% for term in terms %}
        <li class="cluster spread">
          <span class="user-text">{{ term.term }}</span>
          {{ action_button("Remove", url_for(".remove_term", term_id=term.id)) }}
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ empty_view("No blocked terms", "Paste a list above to start filtering.") }}
  {% endif %}
{% endblock %}
