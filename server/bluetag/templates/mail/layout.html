{#- Mail clients drop style sheets, SVG and box shadows: hence tables, inline styles and thick borders. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <meta name="format-detection" content="telephone=no, address=no, email=no">
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body style="margin: 0; background-color: #f3f5f9">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f3f5f9">
      <tr>
        <td align="center" style="padding: 24px 12px">
          <table role="presentation" width="480" cellpadding="0" cellspacing="0" bgcolor="#ffffff" style="width: 100%; max-width: 480px; table-layout: fixed; border: solid #0b1220; border-width: 2px 6px 6px 2px; border-radius: 8px; font-family: Archivo, Arial, Helvetica, sans-serif; color: #0b1220">
            <tr>
              <td style="padding: 16px 24px; border-bottom: 4px solid #005ce6">
                <table role="presentation" cellpadding="0" cellspacing="0">
                  <tr>
                    <td aria-hidden="true" width="24" height="30" align="center" bgcolor="#005ce6" style="border: 2px solid #0b1220; border-radius: 10px 10px 2px 2px; font-size: 18px; font-weight: 800; color: #ffffff">&#10003;</td>
                    <td style="padding-left: 12px; font-size: 22px; font-weight: 800; text-transform: uppercase; color: #0b1220">Bluetag</td>
                  </tr>
                </table>
              </td>
            </tr>
            <tr>
              <td style="padding: 24px; font-size: 16px; line-height: 24px; color: #4b5565; word-wrap: break-word">
                <h1 style="margin: 0 0 12px; font-size: 26px; line-height: 30px; font-weight: 800; text-transform: uppercase; color: #0b1220">{{ self.title() }}</h1>
                {% block content %}{% endblock %}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
