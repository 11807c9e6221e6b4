{% extends "legal/document.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>These terms are an agreement between you and {{ operator_name }} (“we”). You accept them by signing in to Legato.</p>

<section class="card">
  <h2>The road comes first</h2>
  <p>Start recording before you set off, and leave your phone alone until you have parked. Obey the law and drive for the conditions. If you need to brake hard, brake hard: no score is worth a risk.</p>
</section>

<h2>Your account</h2>
<p>You must be old enough to drive where you live. Anyone who can read your email can sign in as you, so keep it secure. You can <a href="{{ url_for('web.show_support') }}#delete-account">delete your account</a> at any time.</p>

<h2>Scores and measurements</h2>
<p>Scores, speeds and distances are estimates from your phone’s sensors. They can be wrong. They don’t assess whether you drive safely, and they aren’t meant as evidence or for navigation.</p>

<h2>What you post</h2>
<p>Your drives, photos and comments stay yours. You allow us to store them and to show them to the audience you choose, for as long as you keep them in Legato.</p>
<p>We have no tolerance for objectionable content or abusive behaviour. Don’t post or do any of these:</p>
<ul>
  <li>Racing, speeding or other dangerous driving, or urging others to it</li>
  <li>Harassment, threats or hate</li>
  <li>Sexual, violent or illegal content</li>
  <li>Spam, impersonation or faked drives</li>
  <li>Other people’s private information, or pictures you have no right to use</li>
  <li>Breaking into, scraping or overloading the service</li>
</ul>

<h2>Moderation</h2>
<p>You can report any user, drive or comment, and block any user. Moderators review reports, and can hide content or suspend an account that breaks these terms. The app tells you if that happens to you. To appeal, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>

<h2>Legato Pro</h2>
<ul>
  <li>Pro is a monthly or annual subscription, billed by the App Store or Google Play at the price shown before you buy.</li>
  <li>It renews automatically until you cancel in the store, at least 24 hours before the period ends. Refunds are handled by the store.</li>
  <li>The annual plan starts with a 7-day free trial, offered once per account. It becomes a paid plan unless you cancel during the trial.</li>
  <li>A purchase belongs to the Legato account that made it. Deleting the account doesn’t cancel the billing.</li>
  <li>When Pro ends, nothing is deleted. Pro features lock until you subscribe again, and recording is never limited.</li>
</ul>

<h2>Liability</h2>
<p>You are responsible for your driving. We provide Legato as it is and can’t promise that it is always available. As far as the law allows, we aren’t liable for indirect loss from its use. Nothing here limits your rights as a consumer.</p>

<h2>Changes</h2>
<p>If these terms change, we publish the new version on this page.</p>
{% endblock %}
