{% extends "legal/document.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p>{{ operator_name }} (“we”) runs Legato and is responsible for your data.</p>

<section class="card">
  <h2>No ads. No trackers. Your drives are never sold.</h2>
  <p>Legato has no advertising or analytics code. It records your location only between Start and Stop, and you choose who sees each drive.</p>
</section>

<h2>What we store, and why</h2>
<ul>
  <li><strong>Account:</strong> your email address, nickname, avatar, privacy settings and sign-in sessions, to sign you in and show your profile.</li>
  <li><strong>Drives:</strong> the precise route with its times, speed, altitude and acceleration, your time zone, and the score and statistics that your phone works out. Every saved drive is uploaded, including “Only me” drives and imported ones, so that a new phone can restore it.</li>
  <li><strong>Garage and roads:</strong> your cars, their photos, your saved roads and your runs on them. Photos are stored without their location or camera details.</li>
  <li><strong>Social:</strong> your follows, likes, comments and blocks, and when you last opened Activity.</li>
  <li><strong>Reports:</strong> the reason, your note, a copy of the reported text and photo, and what a moderator decided.</li>
  <li><strong>Legato Pro:</strong> the store, plan, purchase identifier and dates. We never see your payment details.</li>
</ul>

<h2>What other people see</h2>
<ul>
  <li>Anyone signed in can find your nickname and avatar. Your profile is private until you make it public.</li>
  <li>People in a drive’s audience see its title, start time and time zone, route, car, score, corners, climb, twist index, distance in whole kilometres, likes and comments, and whether it was imported.</li>
  <li>The start and end of the route are hidden unless you turn on “Show start and end” for that drive.</li>
  <li>Your speeds, durations, marked moments, saved roads and email address are never shown to other users.</li>
  <li>People who can open your profile see your cars, follow lists and the totals of the drives they may see. Leaderboards show your totals to people you follow who follow you back.</li>
  <li>Your comments are visible to everyone who can see that drive. Its owner sees your likes, and live updates tell the others who can see it which account liked it.</li>
  <li>A photo has a secret address. Someone who could see the photo can pass that address on.</li>
</ul>
<p>Moderators see reports, who sent them, reported or hidden content and your account’s status. Their pages show no routes. The person you report isn’t told who reported them.</p>

<h2>Who else handles data</h2>
<ul>
  <li>The providers that host our servers and deliver your sign-in email.</li>
  <li>Apple Maps on iPhone and Google Maps on Android, which learn the area of a map when they draw it, and a road’s start when you ask for directions.</li>
  <li>The App Store or Google Play, which get your account’s random identifier when you buy Pro.</li>
</ul>
<p>The Legato server logs the kind, time and result of each request. Those logs hold no coordinates, sign-in codes or tokens. Your IP address is used to limit abuse and isn’t saved with your account.</p>

<h2>How long we keep it</h2>
<p>Until you delete it. Deleting a drive, road or comment erases its content, and leaves only a marker that stops another phone from sending it again. A car that has drives is archived instead. A copy in a report stays until either account is deleted. Sign-in codes expire after 10 minutes, and uploads that nothing uses are removed after 7 days.</p>
<p>Deleting your account at once removes all of the above from our live systems. Two things stay. One is the store’s record of a refunded purchase, with no link to your account, so that it can’t be used again. The other is a one-way hash of your account’s random identifier, with a date, which tells your other signed-in phones to erase their copy when they next connect. We remove it once their sign-ins have expired. A phone that is signed out keeps its copy until you uninstall Legato. Our backups hold your data until they are replaced.</p>

<h2>Your choices</h2>
<ul>
  <li>Change a drive’s audience or delete it at any time.</li>
  <li>Export your data from Settings with Legato Pro. Anyone can ask us for a copy or a correction, free of charge.</li>
  <li><a href="{{ url_for('web.show_support') }}#delete-account">Delete your account</a> in the app or by email.</li>
</ul>
<p>Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a> with any question or objection. You can also complain to your data protection authority.</p>
{% endblock %}
