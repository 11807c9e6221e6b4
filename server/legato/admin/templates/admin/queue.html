{% extends "admin/layout.html" %}
{% from "tabs.html" import tab %}
{% from "admin/controls.html" import empty_view, next_page_link %}
{% from "admin/report_card.html" import report_card %}
{% block title %}Reports{% endblock %}
{% block content %}
  <header class="cluster spread">
    <h1>Reports</h1>
    <nav class="tabs" aria-label="Report status">
      {{ tab("Open", url_for(".show_queue"), status == "open", open_count) }}
      {{ tab("Actioned", url_for(".show_queue", status="actioned"), status == "actioned") }}
      {{ tab("Dismissed", url_for(".show_queue", status="dismissed"), status == "dismissed") }}
    </nav>
  </header>
  {% for case in page.items %}
    {{ report_card(case) }}
  {% else %}
    {{ empty_view("No " ~ status ~ " reports", "Reports sent from the app appear under Open, oldest first.") }}
  {% endfor %}
  {{ next_page_link(page.next_cursor, status=status) }}
{% endblock %}
