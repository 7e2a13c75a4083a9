<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta http-equiv="refresh" content="5" />
  <title>Raftan dev inbox</title>
  <body style="font-family: sans-serif; max-width: 40rem; margin: 2rem auto">
    <h1>Dev inbox</h1>
    {% for message in messages %}
    <h2>{{ message.subject }}</h2>
    <p>To: {{ message.to }}</p>
    <pre style="white-space: pre-wrap">{{ message.body }}</pre>
    {% else %}
    <p>No messages yet.</p>
    {% endfor %}
  </body>
</html>
