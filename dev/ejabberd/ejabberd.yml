# A throwaway chat server for tests. It listens on loopback only and has no federation.
hosts: [localhost]
loglevel: warning
auth_password_format: scram
s2s_access: none
acme:
  auto: false

listen:
  - module: ejabberd_c2s
    ip: 127.0.0.1
    port: 15222
  - module: ejabberd_http
    ip: 127.0.0.1
    port: 15280
    request_handlers:
      /api: mod_http_api

api_permissions:
  console:
    from: ejabberd_ctl
    who: all
    what: '*'
  # The same commands as in docs/server.md.
  voice module:
    from: mod_http_api
    who:
      user: voice@localhost
    what: [check_account, check_password, get_vcard, get_vcard2, registered_users, send_message]
  test setup:
    from: mod_http_api
    who:
      user: admin@localhost
    what: [ban_account, change_password, register, set_vcard, set_vcard2, unregister]

modules:
  mod_admin_extra: {}
  mod_carboncopy: {}
  mod_disco: {}
  mod_http_api: {}
  mod_offline: {}
  mod_roster: {}
  mod_vcard: {}
