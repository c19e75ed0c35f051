# Start the push relay with `gorush -c gorush.yml`, after setting the two key paths and Apple's ids.

core:
  # The worker sends no credentials, so only it may reach this address. The default is every one.
  address: 127.0.0.1
  port: "8088"
  # Otherwise the response lists no failure, so nothing is retried.
  sync: true
  # A request has up to 100 pushes and times out after 4 seconds, so all are sent concurrently.
  max_notification: 100
  worker_num: 100

queue:
  # `core.sync` works with no other engine.
  engine: local

ios:
  enabled: true
  # App Store and TestFlight builds need true. Only a development build uses the APNs sandbox.
  production: true
  # The file's extension must be .p8.
  key_path: /etc/gorush/apns-key.p8
  key_id: ABC123DEFG
  team_id: DEF123GHIJ

android:
  enabled: true
  key_path: /etc/gorush/firebase-service-account.json

log:
  # Keeps alerts about children out of the log.
  hide_messages: true
  hide_token: true
