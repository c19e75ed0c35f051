{% extends "privacy/base.html" %}
{% load i18n %}

{% block title %}{% translate "Privacy policy" %}{% endblock %}
{% block heading %}{% translate "Privacy policy" %}{% endblock %}

{% block content %}
<section>
  <h2>{% translate "Who is responsible" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      Codetrail lets parents follow their child at a coding academy. Your academy decides what is
      recorded about its students. {{ operator_name }} runs the service and stores the data for the
      academy.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "What we record" %}</h2>
  <ul>
    <li>
      {% blocktranslate trimmed %}
        <strong>Students:</strong> name, birth date, school level, classes, a student number for the
        kiosk at the door, attendance with arrival and departure times, progress, study time, XP,
        problem results, scores, homework, teacher feedback, and projects with their links and code.
        Photos of projects need a separate consent.
      {% endblocktranslate %}
    </li>
    <li>
      {% blocktranslate trimmed %}
        <strong>For staff only:</strong> up to four people to call about a student, each with a
        name, relation and phone number, and a care note on allergies and pick-up.
      {% endblocktranslate %}
    </li>
    <li>
      {% blocktranslate trimmed %}
        <strong>Guardians:</strong> name, e-mail address, relation to the child, a phone number if
        you give one, consent, messages with the academy, meetings and their notes, absence reports,
        deletion requests, and which notices, feedback and messages were opened. When an address or
        a person to call is removed, an encrypted fingerprint stays with the student, so that
        importing a roster does not add it again.
      {% endblocktranslate %}
    </li>
    <li>
      {% blocktranslate trimmed %}
        <strong>Staff:</strong> name, e-mail address, role, and what they record or post.
      {% endblocktranslate %}
    </li>
    <li>
      {% blocktranslate trimmed %}
        <strong>Your phone:</strong> its sign-in session, its token for push notifications, your
        language and alert settings and the public part of any passkey. Sign-in attempts are counted
        per network address to prevent abuse.
      {% endblocktranslate %}
    </li>
  </ul>
  <p>
    {% blocktranslate trimmed %}
      The app has no advertising or analytics, and never reads your location or address book.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "Why, and who sees it" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      The data is used to teach the child and keep guardians informed. The academy’s staff see it,
      and so does each linked guardian who has given consent. Guardians never see each other, or
      another family’s data. Nothing is sold.
    {% endblocktranslate %}
  </p>
  <p>
    {% blocktranslate trimmed %}
      Your messages are read only by you, your child’s current teachers and the academy’s admins.
    {% endblocktranslate %}
  </p>
  <p>
    {% blocktranslate trimmed %}
      Each student has a random student number. If the academy has a kiosk at its door, typing that
      number around the child’s lesson shows the child’s name and the time of the lesson, arrival or
      departure. The kiosk stores nothing about a child.
    {% endblocktranslate %}
  </p>
  <p>
    {% blocktranslate trimmed %}
      Push notifications travel through Apple or Google, and e-mails through a mail provider. They
      can name the child, but never contain a score, a teacher’s comment, a message or a photo.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "Children under 14" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      The academy enters a student’s name, birth date, school level and classes, people to call, and
      a guardian’s e-mail address, so that it can ask for consent. Attendance, results, projects and
      a care note of a student under 14 are recorded only after a legal guardian agrees, in the app
      or on a signed form. You can say no. The child’s data then stays hidden from you. Every linked
      guardian sees whether a signed form is on file, and can end it.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "Photos" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      Photos are optional. Teachers can photograph a child’s projects, and the child may be in the
      picture, only while a guardian allows it in the app and no guardian has said no or withdrawn
      consent. A signed form does not cover photos. The academy’s staff see them, and so does each
      guardian who allows photos. Where a photo was taken is never stored.
    {% endblocktranslate %}
  </p>
  <p>
    {% blocktranslate trimmed %}
      If you stop photos, no more are added, and they leave your phone. The academy keeps the
      earlier ones until you ask it to delete them.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "How it is protected" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      Everything is encrypted in transit. Students’ names, birth dates, results, feedback, projects,
      photos, files, messages, phone numbers and care notes are also stored encrypted. The copy that
      your phone keeps for offline use is encrypted, and is removed when you sign out.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "How long we keep it" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      Until you ask for it to be deleted, or the academy deletes itself. Withdrawing consent hides
      the data from you but does not delete it.
    {% endblocktranslate %}
  </p>
</section>
<section>
  <h2>{% translate "Your choices" %}</h2>
  <p>
    {% blocktranslate trimmed %}
      Under Settings in the app you can download your child’s data, allow or stop photos, withdraw
      your consent, and <a href="account-deletion?lang={{ language }}">delete your account or your
      child’s data</a>. To correct a record, tell the academy. You can also complain to your data
      protection authority.
    {% endblocktranslate %}
  </p>
</section>
{% endblock %}
