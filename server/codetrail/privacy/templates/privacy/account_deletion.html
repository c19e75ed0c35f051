{% extends "privacy/base.html" %}
{% load i18n %}

{% block title %}{% translate "Delete your account" %}{% endblock %}
{% block heading %}{% translate "Delete your account" %}{% endblock %}

{% block content %}
<section>
  <h2>{% translate "Parents" %}</h2>
  <ol>
    <li>{% translate "Open the Codetrail app and go to <strong>Settings</strong>." %}</li>
    <li>{% translate "Tap <strong>Request data deletion</strong>." %}</li>
    <li>{% translate "Choose a child or your own account, and type DELETE to confirm." %}</li>
  </ol>
  <p>
    {% blocktranslate trimmed %}
      The academy answers within 30 days, and you get the outcome by e-mail. You can cancel until
      then.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "Staff, and accounts without an academy" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      Go to <strong>Settings</strong>, tap <strong>Delete account</strong> and type DELETE. This
      takes effect at once. An academy’s last admin first appoints another admin, or deletes the
      academy.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "Without the app" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a> from the address you
      sign in with, and say what you want deleted.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "What is deleted, and what is kept" %}</h2>
  <ul>
    <li>
      {% blocktranslate trimmed %}
        <strong>A child’s data:</strong> every record about the child, with its projects, photos,
        messages, people to call, guardian links, consents, alerts and meeting notes. Any other
        guardian is told, but not who asked.
      {% endblocktranslate %}
    </li>
    <li>
      {% blocktranslate trimmed %}
        <strong>A parent’s account:</strong> your name, e-mail address, phone number, passkeys,
        consents, messages, meetings and alerts. Your child’s records stay unless you ask for their
        deletion too.
      {% endblocktranslate %}
    </li>
    <li>
      {% blocktranslate trimmed %}
        <strong>A staff account:</strong> your account, passkeys and meeting slots. Grades,
        feedback, projects, messages and notices that you wrote stay, without an author.
      {% endblocktranslate %}
    </li>
    <li>{% translate "<strong>An academy:</strong> every account, record and file in it." %}</li>
  </ul>
  <p>
    {% blocktranslate trimmed %}
      Of a completed request, only its dates and status are kept. See the
      <a href="privacy?lang={{ language }}">privacy policy</a>.
    {% endblocktranslate %}
  </p>
</section>
{% endblock %}
