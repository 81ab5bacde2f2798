{% extends "mail/layout.html" %}

{% block title %}You are invited{% endblock %}

{% block content %}
<p style="margin: 0 0 24px">Hello {{ display_name }}, your project team has shared its commissioning checklists with you.</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout: fixed">
  <tr>
    <td bgcolor="#e3edff" style="padding: 16px; border: 2px solid #0b1220; border-radius: 8px; word-wrap: break-word">
      <p style="margin: 0; font-size: 13px; font-weight: 800; letter-spacing: 1px; text-transform: uppercase; color: #4b5565">Project</p>
      <p style="margin: 0; font-size: 20px; line-height: 26px; font-weight: 800; color: #0b1220">{{ project_name }}</p>
      {% if project_site %}<p style="margin: 0; color: #4b5565">{{ project_site }}</p>{% endif %}
    </td>
  </tr>
</table>
<p style="margin: 24px 0">Open this email on your phone and sign in as <strong style="color: #0b1220">{{ email }}</strong>.</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
  <tr>
    <td align="center" height="56" bgcolor="#005ce6" style="border: solid #0b1220; border-width: 2px 6px 6px 2px; border-radius: 4px">
      <a href="{{ invite_url }}" style="display: block; padding: 16px; font-weight: 800; letter-spacing: 1px; text-decoration: none; text-transform: uppercase; color: #ffffff">Open Bluetag</a>
    </td>
  </tr>
</table>
<p style="margin: 24px 0 0; font-size: 14px; line-height: 20px">Sign in before you go on site. After the first sync, Bluetag works with no signal.</p>
<p style="margin: 12px 0 0; font-size: 14px; line-height: 20px">If the button does not work, open <a href="{{ invite_url }}" style="word-break: break-all; color: #005ce6">{{ invite_url }}</a></p>
{% endblock %}
