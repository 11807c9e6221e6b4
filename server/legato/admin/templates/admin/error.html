{% extends "admin/layout.html" %}
{% from "admin/controls.html" import empty_view %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  {% call empty_view(title, message) %}
    <a class="button primary" href="{{ url_for('admin.reports.show_queue') }}">Back to moderation</a>
  {% endcall %}
{% endblock %}
