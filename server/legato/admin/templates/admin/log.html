{% extends "admin/layout.html" %}
{% from "admin/controls.html" import empty_view, next_page_link, timestamp, user_link %}
{% block title %}Log{% endblock %}
{% block content %}
  <h1>Log</h1>
  {% if page.items %}
    <ul class="card rows">
      {% for action in page.items %}
        {% set description = {
          "hide": "hid a " ~ action.target_type ~ " by",
          "restore": "restored a " ~ action.target_type ~ " by",
          "suspend": "suspended",
          "reinstate": "reinstated",
          "dismiss": "dismissed a " ~ action.target_type ~ " report about",
          "addTerm": "blocked a term",
          "removeTerm": "removed a blocked term",
        }[action.kind] %}
        <li>
          <p class="cluster spread">
            <span><strong>{{ action.moderator_name }}</strong> {{ description }} {{ user_link(action.user) if action.user }}</span>
            <span class="caption">{{ timestamp(action.created_at) }}</span>
          </p>
          {% if action.detail %}<p class="user-text caption">{{ action.detail }}</p>{% endif %}
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ empty_view("Nothing logged yet", "Every moderator action is recorded here.") }}
  {% endif %}
  {{ next_page_link(page.next_cursor) }}
{% endblock %}
