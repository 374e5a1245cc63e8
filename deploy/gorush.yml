# gorush v1.23.0: gorush -c /etc/staulotse/gorush.yml
# A variable such as GORUSH_IOS_KEY_ID overrides the key of the same name.

core:
  # This version has no authentication, so it must listen on loopback only.
  address: '127.0.0.1'
  port: '8088'
  # Only synchronous mode on the local queue reports failed pushes in the response.
  sync: true
  # The worker sends up to 100 notifications per request.
  max_notification: 100
  # A gorush worker sends one push at a time. The default of one per CPU would serialize a request.
  worker_num: 100

queue:
  engine: 'local'

grpc:
  enabled: false

android:
  enabled: true
  key_path: '/etc/staulotse/firebase-service-account.json'
  # gorush would retry after any error, even one that follows a delivery.
  max_retry: 0

ios:
  enabled: true
  # The extension selects token authentication, which needs key_id and team_id.
  key_path: '/etc/staulotse/apns-key.p8'
  key_id: ''
  team_id: ''
  # App Store and TestFlight builds. Development builds need false.
  production: true
  # Applies only when APNs answers with a server error.
  max_retry: 2

log:
  format: 'json'
  # The default level logs every successful push.
  access_level: 'warn'
  # The text of an APNs connection error contains the device token despite hide_token.
  error_level: 'error'
  hide_token: true
  # A message names the sections of a user's route.
  hide_messages: true
