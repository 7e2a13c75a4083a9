<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.provider }}</title>
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; background: #f3f5f9; color: #17223b; font: 15px/1.4 system-ui, sans-serif; }
      h1, h2, p { margin: 0; }
      aside { padding: 8px 16px; background: #ffe9a8; font-size: 13px; font-weight: 600; text-align: center; }
      main, form { display: grid; gap: 14px; }
      main { max-width: 440px; margin: auto; padding: 16px; }
      .card { display: grid; gap: 14px; padding: 18px; border-radius: 16px; color: #fff; background: linear-gradient(130deg, #17223b, #2f4f9e); }
      .card div { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
      .card h1 { font-size: 16px; }
      .card small { color: #d3dcf5; font-size: 12px; }
      .chip { width: 36px; height: 26px; border-radius: 6px; background: #e9c869; }
      .amount { display: block; font-size: 28px; line-height: 1.2; }
      fieldset { margin: 0; padding: 0; border: 0; }
      legend { padding: 0 0 8px; font-weight: 600; }
      .options { overflow: hidden; border-radius: 12px; background: #fff; }
      label { display: flex; align-items: center; gap: 10px; min-height: 46px; padding: 0 14px; }
      label + label { border-top: 1px solid #e8ebf2; }
      label:has(:checked) { background: #e4ebfc; font-weight: 600; }
      input { width: 18px; height: 18px; margin: 0; accent-color: #2f4f9e; }
      button { position: sticky; bottom: 12px; min-height: 52px; border: 0; border-radius: 12px; background: #2f4f9e; color: #fff; font: inherit; font-weight: 700; }
      button:active { background: #17223b; }
      .result { display: grid; gap: 6px; padding: 28px 16px; border-radius: 12px; background: #fff; text-align: center; }
      .result h2 { color: #b3261e; font-size: 19px; }
      .succeeded h2 { color: #0f7a4d; }
    </style>
  </head>
  <body>
    <aside>{{ text.banner }}</aside>
    <main>
      <section class="card">
        <div>
          <h1>{{ text.provider }}</h1>
          <span class="chip"></span>
        </div>
        <p><small>{{ text.amount }}</small><strong class="amount">{{ amount }}</strong></p>
        <div><span>•••• •••• •••• 0000</span><small>{{ text.card }}</small></div>
      </section>
      {% if state == "pending" %}
      <form method="post">
        <fieldset>
          <legend>{{ text.legend }}</legend>
          <div class="options">
            {% for outcome in ["success", "insufficient_funds", "verification_failed", "timeout", "lost_callback"] %}
            <label>
              <input type="radio" name="outcome" value="{{ outcome }}" {{ "checked" if loop.first }} />
              {{ text[outcome] }}
            </label>
            {% endfor %}
          </div>
        </fieldset>
        <button>{{ text.submit }}</button>
      </form>
      {% else %}
      <section class="result {{ state }}" role="status">
        <h2>{{ text[state] }}</h2>
        <p>{{ failure_reason or text["return"] }}</p>
      </section>
      {% endif %}
    </main>
  </body>
</html>
