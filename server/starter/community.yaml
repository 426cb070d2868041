# The settings of this community. Saved edits take effect within seconds, except under `server`.
# A mistake is logged with its line, and the last good version stays in service.
# docs/settings.md has every key.

name: My Roleplay Community

# How money is written. {amount} stands for the figure.
currency: '${amount}'

# For phones whose own language the app lacks: en, de, es, fr, pl, pt-BR, ru or tr.
language: en

# Your own look. The logo is a PNG, JPEG or WebP in this folder, best 1024 pixels square.
# brand:
#   color: '#c2185b'
#   logo: logo.png
#   links:
#     website: https://example.com
#     discord: https://discord.gg/example
#     shop: https://shop.example.com

# The app stores require both. Members accept the terms before they first write.
# termsUrl: https://example.com/terms
# privacyUrl: https://example.com/privacy

app:
  # The phone app's application id. Integrity tokens are bound to it.
  id: community.rpg.app
  # Older phone builds are told to update.
  minVersion: 0.0.0
  # Builds to refuse, by the names that `rpg-community build-token` reported.
  revokedBuilds: []

web:
  # Whether the same app is also served to browsers.
  enabled: true
  # Raise this to revoke the web app's integrity token. Open tabs must then reload.
  tokenGeneration: 1

server:
  # Reverse proxies whose X-Forwarded-For is believed: addresses, ranges or `loopback`.
  trustProxy: [loopback]
  # `debug` adds a line for each call.
  logLevel: info

# What the members of your groups may do. docs/groups.md lists the permissions, and
# `rpg-community check DIR` lists the ids of your website's groups.
# groups:
#   helpers: { title: Helper, permissions: [members, push] }
#   police: { title: Police, chat: true }

# Crash reports go to this server and show in the admin panel, unless you name a Sentry project.
# crashes:
#   sentryDsn: https://key@sentry.example.com/1

ads:
  # enforce: members with an ad blocker cannot write. observe: they are only flagged. off.
  lock: enforce
  # A second host name that leads to this server. Only with one are DNS blockers noticed.
  # host: https://ads.example.com
  # What is fetched to see that `host` works. By default, a running ad's picture there.
  # probeUrl: https://ads.example.com/ads/banners/640x100/house.png

# The game server whose status members see.
# game:
#   type: samp # or openmp, mta, fivem, minecraft, any gamedig id
#   host: play.example.com
#   port: 7777

# What members are told beside the status.
# status:
#   address: play.example.com:7777
#   showPlayers: true
#   maintenance: Restart on Tuesday at 06:00.

# The radio: a stream, or an .m3u, .pls or HLS playlist. This server relays one on http://.
# radio:
#   name: Community FM
#   streamUrl: https://radio.example.com/live

# Announces the broadcasts of a self-hosted Owncast. Other channels report through ingest.
# live:
#   owncast: https://live.example.com
#   pollSeconds: 60

# Where accounts and characters come from. docs/connect.md explains it, and
# `rpg-community check DIR` tries them. The server only reads: give it a user with SELECT alone.
# A phpBB board can bring its forum and private messages too: see docs/bridge.md.
# website:
#   preset: phpbb # or mybb, smf, samp
#   database:
#     host: 127.0.0.1
#     port: 3306
#     user: app_reader
#     password: 'choose-a-password'
#     name: forum
#     tls: false # a public address needs true, or `tunnel: true` if a tunnel protects it
#   queries: # these add to the preset's
#     bans: SELECT user_id AS account_id, reason, expires AS ends_at FROM game_bans
#   characters:
#     preset: qbcore # or qbox, esx, samp
#     database: { user: app_reader, password: 'choose-a-password', name: fivem }

# How members prove which game account is theirs: docs/linking.md.
# gameAccounts:
#   code: true
