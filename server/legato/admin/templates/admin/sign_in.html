{% extends "admin/layout.html" %}
{% from "admin/controls.html" import csrf_input, form_field %}
{% block title %}Moderator sign-in{% endblock %}
{% block content %}
  <div>
    <form class="card stack sign-in" method="post">
      <h1>Moderation</h1>
      {{ csrf_input() }}
      {{ form_field(form.username, autocomplete="username", autocapitalize="none", autofocus=true) }}
      {{ form_field(form.password, autocomplete="current-password") }}
      {% for error in form.form_errors %}<p class="error" role="alert">{{ error }}</p>{% endfor %}
      <button class="button primary">Sign in</button>
    </form>
  </div>
{% endblock %}
