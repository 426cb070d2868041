# The ads that the app shows. Changes apply within seconds, without a restart.
# With none running, no ad is shown and the ad-block lock suspends itself.
#
#   id       names the ad in the figures: lower-case letters, digits and hyphens
#   image    a PNG, JPEG, GIF or WebP file in this folder: 640 x 100 pixels, up to 200 KB
#   alt      what a screen reader says in place of the picture
#   link     what a tap opens: an http(s) address, or a path on this server
#   weight   how often it is picked, relative to the others (default 1)
#   from     optional first day, such as 2027-03-01 (UTC)
#   until    optional last day
#
# Which blockers are noticed depends on where the pictures come from. By default they share
# the API's host name, so only browser extensions and other blockers that see whole addresses
# can stop them. A DNS blocker (Pi-hole, private DNS, most phone VPN blockers) sees host names
# alone: only a separate host name for ads lets it be detected. Set `ads.host` in community.yaml.

- id: house
  image: house.png
  alt: Bring a friend to the city. Every story needs a second character.
  # This server's own web app. Point it at your website or invitation page.
  link: /
  weight: 1
