{% macro csrf_input() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{% macro form_field(field) %}
  <div class="field">
    {{ field.label(class="label") }}
    {{ field(**kwargs) }}
    {% if field.description %}<p class="caption">{{ field.description }}</p>{% endif %}
    {% for error in field.errors %}<p class="error" role="alert">{{ error }}</p>{% endfor %}
  </div>
{% endmacro %}

{% macro action_button(label, url, style="") %}
  <form method="post" action="{{ url }}">
    {{ csrf_input() }}
    <input type="hidden" name="return_path" value="{{ request.full_path }}">
    <button class="button {{ style }}">{{ label }}</button>
  </form>
{% endmacro %}

{% macro timestamp(value) -%}
  <time datetime="{{ value.isoformat() }}">{{ value | utc_time }}</time>
{%- endmacro %}

{% macro user_link(user) -%}
  <a href="{{ url_for('admin.accounts.show_account', user_id=user.id) }}">{{ user.nickname or "No nickname" }}</a>
{%- endmacro %}

{% macro empty_view(title, message) %}
  <section class="card stack empty">
    <h2>{{ title }}</h2>
    <p class="caption">{{ message }}</p>
    {% if caller %}<div>{{ caller() }}</div>{% endif %}
  </section>
{% endmacro %}

{% macro next_page_link(cursor) %}
  {% if cursor %}
    <div>
      <a class="button" rel="next" href="{{ url_for(request.endpoint, cursor=cursor, **kwargs) }}">Next page</a>
    </div>
  {% endif %}
{% endmacro %}
