{% load i18n %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Codetrail</title>
    <style>
      :root {
        --background: #fbf7eb;
        --surface: #fffdf7;
        --border: #eedfb2;
        --text: #061b33;
        --accent: #7a5409;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #030a14;
          --surface: #0a1d32;
          --border: #22374f;
          --text: #fff8e7;
          --accent: #edc873;
        }
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font-family: system-ui, sans-serif;
        line-height: 1.55;
        overflow-wrap: anywhere;
        word-break: keep-all;
      }
      header {
        padding: 32px 24px 12px;
        border-radius: 0 0 32px 32px;
        background: linear-gradient(#0f2a4a, #061b33);
        color: #fffdf7;
        text-align: center;
      }
      header p {
        margin: 0;
        color: #edc873;
        font-size: 0.75rem;
        font-weight: 800;
        letter-spacing: 0.1em;
        text-transform: uppercase;
      }
      header a {
        display: inline-block;
        padding: 10px 12px;
        color: #edc873;
      }
      h1 {
        margin: 0;
        font-size: 1.75rem;
      }
      h2 {
        font-size: 1.125rem;
      }
      main {
        max-width: 42rem;
        margin: 0 auto;
        padding: 4px 16px 24px;
      }
      section {
        margin-top: 12px;
        padding: 2px 20px;
        border: 1px solid var(--border);
        border-radius: 24px;
        background: var(--surface);
      }
      ul,
      ol {
        padding-left: 20px;
      }
      li {
        margin: 8px 0;
      }
      a {
        color: var(--accent);
        font-weight: 700;
      }
      button {
        min-height: 48px;
        padding: 0 24px;
        border: 0;
        border-radius: 24px;
        background: #edc873;
        color: #061b33;
        font: inherit;
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <header>
      <p>Codetrail</p>
      <h1>{% block heading %}{% endblock %}</h1>
      {% block language_links %}
        <nav>
          {% for code, name in languages %}
            {% if code != language %}
              <a href="{% querystring lang=code %}" lang="{{ code }}">{{ name }}</a>
            {% endif %}
          {% endfor %}
        </nav>
      {% endblock %}
    </header>
    <main>
      {% block content %}{% endblock %}
      <section>
        <h2>{% translate "Contact" context "heading of a public page" %}</h2>
        <p>{{ operator_name }}<br /><a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
      </section>
    </main>
  </body>
</html>
