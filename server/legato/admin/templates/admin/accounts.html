{% extends "admin/layout.html" %}
{% from "admin/controls.html" import empty_view, form_field, next_page_link, timestamp, user_link %}
{% block title %}Accounts{% endblock %}
{% block content %}
  <h1>Accounts</h1>
  <form class="card stack" role="search">
    {{ form_field(form.query, autocapitalize="none") }}
    {% for error in form.form_errors %}<p class="error" role="alert">{{ error }}</p>{% endfor %}
    <div><button class="button primary">Find account</button></div>
  </form>
  <h2 class="section-heading">Suspended</h2>
  {% if page.items %}
    <ul class="card rows">
      {% for user in page.items %}
        <li>
          <p class="cluster spread">{{ user_link(user) }} <span class="caption">{{ timestamp(user.suspended_at) }}</span></p>
          <p class="user-text">{{ user.suspension_reason }}</p>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ empty_view("Nobody is suspended", "Open an account from a report or a search to suspend it.") }}
  {% endif %}
  {{ next_page_link(page.next_cursor) }}
{% endblock %}
