{% extends "admin/layout.html" %}
{% from "admin/controls.html" import action_button, csrf_input, empty_view, form_field, next_page_link, timestamp %}
{% from "admin/report_card.html" import report_card %}
{% block title %}{{ user.nickname or "No nickname" }}{% endblock %}
{% block content %}
  <header>
    <div class="cluster">
      <h1>{{ self.title() }}</h1>
      {% if user.suspended_at %}<span class="badge warning">Suspended</span>{% endif %}
    </div>
    <p class="caption">{{ "Public" if user.is_public else "Private" }} profile · joined {{ timestamp(user.created_at) }}</p>
  </header>

  {% if user.suspended_at %}
    <section class="card stack">
      <h2>Suspended since {{ timestamp(user.suspended_at) }}</h2>
      <p class="user-text note">{{ user.suspension_reason }}</p>
      {{ action_button("Reinstate account", url_for(".reinstate_account", user_id=user.id), "primary") }}
    </section>
  {% else %}
    <form class="card stack" method="post">
      <div>
        <h2>Suspend this account</h2>
        <p class="caption">Their profile, drives and comments disappear at once. They can still read the reason and delete the account.</p>
      </div>
      {{ csrf_input() }}
      {{ form_field(form.reason, rows=2) }}
      <div><button class="button destructive">Suspend account</button></div>
    </form>
  {% endif %}

  {% if hidden_content %}
    <h2 class="section-heading">Hidden content</h2>
    <ul class="card rows">
      {% for content in hidden_content %}
        <li class="cluster spread">
          <div>
            <p class="label">{{ content.target.type }}</p>
            <p class="user-text">{{ content.text or "Untitled" }}</p>
          </div>
          {{ action_button("Restore", url_for("admin.reports.restore_content", target_type=content.target.type, target_id=content.target.id)) }}
        </li>
      {% endfor %}
    </ul>
  {% endif %}

  <h2 class="section-heading">Reports about this user</h2>
  {% for case in page.items %}
    {{ report_card(case, shows_history=false) }}
  {% else %}
    {{ empty_view("No reports", "Nobody has reported this user or their content.") }}
  {% endfor %}
  {{ next_page_link(page.next_cursor, user_id=user.id) }}
{% endblock %}
