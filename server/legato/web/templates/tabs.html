{% macro tab(label, url, is_current, count=0) -%}
  <a href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>
    {{- label }}{% if count %} <span class="count">{{ count }}</span>{% endif -%}
  </a>
{%- endmacro %}
