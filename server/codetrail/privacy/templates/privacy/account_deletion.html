{% extends "privacy/base.html" %}

{% block title %}Delete your account{% endblock %}
{% block heading %}Delete your account{% endblock %}

{% block content %}
<section>
  <h2>Parents</h2>
  <ol>
    <li>Open the Codetrail app and go to <strong>Settings</strong>.</li>
    <li>Tap <strong>Request data deletion</strong>.</li>
    <li>Choose a child or your own account, and type DELETE to confirm.</li>
  </ol>
  <p>
    The academy answers within 30 days, and you get the outcome by e-mail. You can cancel until
    then.
  </p>
</section>
<section>
  <h2>Staff, and accounts without an academy</h2>
  <p>
    Go to <strong>Settings</strong>, tap <strong>Delete account</strong> and type DELETE. This takes
    effect at once. An academy’s last admin first appoints another admin, or deletes the academy.
  </p>
</section>
<section>
  <h2>Without the app</h2>
  <p>
    Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a> from the address you
    sign in with, and say what you want deleted.
  </p>
</section>
<section>
  <h2>What is deleted, and what is kept</h2>
  <ul>
    <li>
      <strong>A child’s data:</strong> every record about the child, with its projects, photos,
      messages, people to call, guardian links, consents, alerts and meeting notes. Any other
      guardian is told, but not who asked.
    </li>
    <li>
      <strong>A parent’s account:</strong> your name, e-mail address, phone number, passkeys,
      consents, messages, meetings and alerts. Your child’s records stay unless you ask for their
      deletion too.
    </li>
    <li>
      <strong>A staff account:</strong> your account, passkeys and meeting slots. Grades,
      feedback, projects, messages and notices that you wrote stay, without an author.
    </li>
    <li><strong>An academy:</strong> every account, record and file in it.</li>
  </ul>
  <p>
    Of a completed request, only its dates and status are kept. See the
    <a href="privacy">privacy policy</a>.
  </p>
</section>
{% endblock %}
