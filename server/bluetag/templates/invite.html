<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <title>Open Bluetag</title>
    <style>
      :root { --surface: #fff; --text: #0b1220; --text-secondary: #4b5565; --outline: #0b1220; --primary: #005ce6; --on-primary: #fff; }
      @media (prefers-color-scheme: dark) {
        :root { --surface: #151d2e; --text: #f3f5f9; --text-secondary: #a9b4c6; --outline: #8391a8; --primary: #6aa8ff; --on-primary: #0b1220; }
      }
      body { margin: 0; background: var(--surface); color: var(--text-secondary); font: 1rem/1.5 Archivo, system-ui, Arial, sans-serif; overflow-wrap: anywhere; }
      main { max-width: 26rem; margin: 0 auto; padding: 48px 24px; }
      h1, h2, strong { color: var(--text); }
      h1, h2, .button { font-weight: 800; text-transform: uppercase; }
      h1 { margin: 12px 0 8px; font-size: 3rem; line-height: 1.1; }
      h2 { margin: 0 0 8px; font-size: 0.8125rem; letter-spacing: 1px; }
      .introduction { margin: 0 0 24px; font-size: 1.125rem; }
      .button { display: block; padding: 16px; border: 2px solid var(--outline); border-radius: 4px; background: var(--primary); box-shadow: 4px 4px 0 var(--outline); color: var(--on-primary); letter-spacing: 1px; text-align: center; text-decoration: none; }
      .button:active { box-shadow: none; transform: translate(4px, 4px); }
      .button:focus-visible { outline: 3px solid var(--primary); outline-offset: 6px; }
      section { margin-top: 32px; padding: 16px; border: 2px solid var(--outline); border-radius: 8px; box-shadow: 4px 4px 0 var(--primary); }
      ol { margin: 0; padding-left: 24px; }
      li + li { margin-top: 8px; }
      li::marker { color: var(--text); font-weight: 800; }
    </style>
  </head>
  <body>
    <main>
      <svg width="80" height="100" viewBox="0 0 80 100" aria-hidden="true">
        <path d="M26 8h34l19 21v70H7V29z" fill="var(--outline)"/>
        <path d="M21 2h34l19 21v70H2V23z" fill="var(--primary)" stroke="var(--outline)" stroke-width="3" stroke-linejoin="round"/>
        <circle cx="38" cy="20" r="6.5" fill="var(--surface)" stroke="var(--outline)" stroke-width="3"/>
        <path d="M19 60l13 13 26-29" fill="none" stroke="var(--on-primary)" stroke-width="8"/>
      </svg>
      <h1>Bluetag</h1>
      <p class="introduction">
        {% if email %}
        Open the app and sign in as <strong>{{ email }}</strong>.
        {% else %}
        Open the app and sign in with the address that was invited.
        {% endif %}
        We will email you a code.
      </p>
      <a class="button" href="{{ app_url }}">Open Bluetag</a>
      <section>
        <h2>If nothing opens</h2>
        <ol>
          <li>Install Bluetag on your phone. Your project team can tell you where to get it.</li>
          <li>Open your invitation on that phone, or start the app and type your email.</li>
          <li>Stay connected until your projects are copied. After that, Bluetag works with no signal.</li>
        </ol>
      </section>
    </main>
  </body>
</html>
