{% extends "legal/document.html" %}
{% block title %}Support{% endblock %}
{% block content %}
<p>Something not working, a question, or an appeal against a moderator’s decision? Write to {{ operator_name }} at <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>

<h2>Report or block someone</h2>
<p>Tap the three dots beside a user, drive or comment. A drive or comment that you report disappears for you at once, and a moderator reviews it. Blocking hides you from each other everywhere. If anyone is in danger, call your local emergency number.</p>

<h2>Cancel or restore Legato Pro</h2>
<p>Cancel, change plan or ask for a refund in your App Store or Google Play subscriptions. If a purchase is missing, sign in to the account that made it and restore it under Settings, Subscription.</p>

<section class="card" id="delete-account">
  <h2>Delete your account</h2>
  <p>This permanently removes your profile, drives, cars, roads, photos, comments, likes and follows. The <a href="{{ url_for('web.show_privacy') }}">privacy policy</a> has the details.</p>
  <ol>
    <li>In Legato, open <strong>Profile</strong>, then <strong>Settings</strong>.</li>
    <li>Tap <strong>Delete account</strong>, then confirm. It takes effect immediately.</li>
  </ol>
  <p>No longer have the app? Email us from the address you sign in with. We reply to that address to confirm, then delete the account.</p>
  <p><a class="button primary" href="mailto:{{ operator_email }}?subject=Delete%20my%20Legato%20account">Request deletion by email</a></p>
  <p class="caption">Deleting your account doesn’t stop Legato Pro billing. Cancel it in the store first.</p>
</section>
{% endblock %}
