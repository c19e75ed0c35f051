{% extends "privacy/base.html" %}
{% load i18n %}

{% block title %}{% translate "Restore your e-mail address" %}{% endblock %}
{% block heading %}{% translate "Restore your e-mail address" %}{% endblock %}

{# A language link repeats the token, which a restoration has used up. #}
{% block language_links %}{% if not is_restored %}{{ block.super }}{% endif %}{% endblock %}

{% block content %}
<section>
  {% if error_message %}
    <p>{{ error_message }}</p>
  {% elif is_restored %}
    <p>
      {% blocktranslate trimmed %}
        Your account uses {{ email }} again. Open Codetrail and sign in with an e-mail code.
      {% endblocktranslate %}
    </p>
  {% else %}
    <p>
      {% blocktranslate trimmed %}
        Your account will use {{ email }} again. Every phone is signed out, and all passkeys are
        removed.
      {% endblocktranslate %}
    </p>
    <form method="post">
      <p><button>{% translate "Restore my address" %}</button></p>
    </form>
  {% endif %}
</section>
{% endblock %}
