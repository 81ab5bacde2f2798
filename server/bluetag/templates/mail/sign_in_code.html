{% extends "mail/layout.html" %}

{% block title %}Your sign-in code{% endblock %}

{% block content %}
<p style="margin: 0 0 24px">Enter this code in the Bluetag app. It works once, within {{ validity_minutes }} minutes.</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
  <tr>
    <td align="center" bgcolor="#e3edff" style="padding: 16px 4px; border: 2px solid #005ce6; border-radius: 4px; font-family: 'IBM Plex Mono', Menlo, Consolas, monospace; font-size: 30px; line-height: 36px; font-weight: 600; letter-spacing: 6px; white-space: nowrap; color: #0b1220">{{ code }}</td>
  </tr>
</table>
<p style="margin: 24px 0 0; font-size: 14px; line-height: 20px">Keep the code to yourself: whoever has it can sign off checklists in your name. If you did not ask for it, ignore this email.</p>
{% endblock %}
