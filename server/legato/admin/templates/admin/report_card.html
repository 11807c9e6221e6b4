{% from "admin/controls.html" import action_button, timestamp, user_link %}

{% set reason_labels = {"spam": "Spam", "abuse": "Abuse", "unsafeDriving": "Unsafe driving", "other": "Other"} %}

{% macro report_card(case, shows_history=true) %}
  {% set report = case.report %}
  {% set target = {"target_type": report.target_type, "target_id": report.target_id} %}
  {% set is_deleted = report.target_type != "user" and not case.content %}
  <article class="card stack" aria-labelledby="report-{{ report.id }}">
    <header class="cluster spread">
      <div class="cluster">
        <h2 id="report-{{ report.id }}">{{ reason_labels[report.reason] }}</h2>
        <span class="badge {{ report.status }}">{{ report.status }}</span>
        {% if is_deleted %}<span class="badge">Deleted by user</span>{% endif %}
        {% if case.content and case.content.is_hidden %}<span class="badge warning">Hidden</span>{% endif %}
        {% if report.reported_user.suspended_at %}<span class="badge warning">Suspended</span>{% endif %}
      </div>
      <p class="caption">{{ timestamp(report.created_at) }}</p>
    </header>

    <div class="columns">
      <section class="stack compact">
        <h3 class="label">{{ "Profile" if report.target_type == "user" else report.target_type }} as reported</h3>
        <div class="snapshot">
          <dl class="stack">
            {% for name in ("nickname", "comment", "title", "car") if name in report.snapshot_fields %}
              <div>
                <dt class="caption">{{ name | capitalize }}</dt>
                <dd class="user-text">{{ report.snapshot_fields[name] }}</dd>
              </div>
            {% endfor %}
          </dl>
          {% if report.snapshot_image %}
            <img src="{{ url_for('admin.reports.get_snapshot_image', report_id=report.id) }}" alt="The photo as reported">
          {% endif %}
        </div>
      </section>
      <div class="stack">
        <section class="stack compact">
          <h3 class="label">Reported by</h3>
          <p>{{ user_link(report.reporter) }}</p>
          {% if report.note %}<blockquote class="user-text note">{{ report.note }}</blockquote>{% endif %}
        </section>
        {% if shows_history %}{{ earlier_reports(case) }}{% endif %}
      </div>
    </div>

    <footer class="cluster">
      {% if case.content and case.content.is_hidden %}
        {{ action_button("Restore " ~ report.target_type, url_for("admin.reports.restore_content", **target)) }}
      {% elif case.content %}
        {{ action_button("Hide " ~ report.target_type, url_for("admin.reports.hide_content", **target), "primary" if report.status == "open") }}
      {% endif %}
      {% if report.status == "open" %}
        {{ action_button("Dismiss", url_for("admin.reports.dismiss_report", report_id=report.id)) }}
      {% endif %}
      {% if shows_history %}
        <a class="button {{ 'destructive' if not report.reported_user.suspended_at }}" href="{{ url_for('admin.accounts.show_account', user_id=report.reported_user_id) }}">
          {{- "View account" if report.reported_user.suspended_at else "Suspend account…" -}}
        </a>
      {% endif %}
    </footer>
  </article>
{% endmacro %}

{% macro earlier_reports(case) %}
  <section class="stack compact">
    <h3 class="label">Earlier reports about {{ case.report.reported_user.nickname }}</h3>
    {% for report in case.earlier_reports %}
      <p class="cluster spread">
        <span>{{ reason_labels[report.reason] }} <span class="caption">· {{ report.target_type }} · {{ timestamp(report.created_at) }}</span></span>
        <span class="badge {{ report.status }}">{{ report.status }}</span>
      </p>
    {% else %}
      <p class="caption">None</p>
    {% endfor %}
    {% if case.earlier_report_count > case.earlier_reports | length %}
      <p><a href="{{ url_for('admin.accounts.show_account', user_id=case.report.reported_user_id) }}">See all {{ case.earlier_report_count }}</a></p>
    {% endif %}
  </section>
{% endmacro %}
